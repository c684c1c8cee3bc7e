import { useState } from "react";
import { RefreshControl, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useListStyle } from "../lib/layout";
import { useOnline } from "../lib/offline/online";
import styles from "../styles/Page.styles";
import { PAGE_WIDTH } from "../styles/theme";
import FormScroll from "./FormScroll";

export default function Page({
  width = PAGE_WIDTH,
  footer,
  onRefresh,
  children,
  ...props
}) {
  const column = useListStyle({ width });
  const { bottom } = useSafeAreaInsets();
  const online = useOnline();
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  }

  return (
    <>
      <FormScroll
        contentContainerStyle={column}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing && online}
              onRefresh={refresh}
            />
          )
        }
        {...props}
      >
        {children}
      </FormScroll>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[styles.footerColumn, { maxWidth: width }]}>
            {footer}
          </View>
        </View>
      )}
    </>
  );
}
