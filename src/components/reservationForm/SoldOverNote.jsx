import Banner from "../Banner";

/** The channel has sold the nights already, so nights that are taken only warn. */
export default function SoldOverNote({ offer: { fullOn, doubtOn }, words }) {
  const { t, format } = words;
  if (!fullOn && !doubtOn) return null;
  const about = `desk.form.soldOver.${fullOn ? "full" : "doubt"}`;
  return (
    <Banner
      tone="warning"
      title={t(`${about}.title`, { date: format.day(fullOn || doubtOn) })}
      message={t(`${about}.message`)}
    />
  );
}
