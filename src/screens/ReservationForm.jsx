import { useState } from "react";
import { useTranslation } from "react-i18next";
import Empty from "../components/Empty";
import QueryState from "../components/QueryState";
import StayForm from "../components/reservationForm/StayForm";
import NoRooms from "../components/rooms/NoRooms";
import Screen from "../components/Screen";
import { useRooms } from "../lib/api/rooms";
import { announceAlreadyListed } from "../lib/offline/alreadyListed";
import { newStayOf } from "../lib/reservationForm/stayForm";
import { useStay } from "../lib/stay/useStays";
import { toast } from "../lib/feedback";
import { useNotSaved } from "../lib/offline/useWrites";
import { useToday } from "../lib/propertyTime";

/** Parameters: `id` to edit, `after` for more nights after a stay, `retry` for a "Not saved" entry. */
export default function ReservationForm({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { id, after, retry: retryId } = route.params ?? {};
  const rooms = useRooms();
  const retry = useNotSaved().find((entry) => entry.id === retryId);

  // Held from the first moment that all is known: nothing that happens later may reset the form.
  const [start, setStart] = useState(null);
  const source = useStay(start ? null : (id ?? after));
  const lacksStay = Boolean(id ?? after) && !source.data;
  const lacksRetry = Boolean(retryId) && !retry;
  const hasRooms = rooms.data && (id || rooms.data.length > 0);
  if (!start && hasRooms && !lacksStay && !lacksRetry) {
    const stay = id
      ? source.data
      : newStayOf({
          params: route.params,
          after: source.data,
          rooms: rooms.data,
          today,
        });
    setStart({ stay, retry });
  }

  function leave(saved, { wasListed }) {
    if (wasListed) {
      announceAlreadyListed(saved, { isOpened: true });
      return navigation.replace("ReservationDetail", { id: saved.id });
    }
    const view = {
      label: t("desk.form.view"),
      onPress: () => navigation.navigate("ReservationDetail", { id: saved.id }),
    };
    toast(t(saved.lastWriteId ? "desk.queued" : "common.saved"), {
      action: id ? undefined : view,
    });
    navigation.goBack();
  }

  return (
    <Screen title={t(`screens.${route.name}`)}>
      {start ? (
        <StayForm {...start} onSaved={leave} />
      ) : (
        <QueryState query={lacksStay ? source : rooms}>
          {() =>
            hasRooms ? <Empty message={t("errors.not_found")} /> : <NoRooms />
          }
        </QueryState>
      )}
    </Screen>
  );
}
