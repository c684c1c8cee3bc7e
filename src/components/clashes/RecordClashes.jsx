import ClashChoice from "./ClashChoice";
import ElsewhereCard from "./ElsewhereCard";

/** The choices that `useRecordForm` leaves to a person. `labelOf(clash)` and `textOf(part, value)` word them. */
export default function RecordClashes({ form, elsewhere, labelOf, textOf }) {
  const { clashes, hasSide, takeSide } = elsewhere;
  if (clashes.length === 0) return null;
  return (
    <ElsewhereCard form={form} clashCount={clashes.length}>
      {clashes.map((clash) => (
        <ClashChoice
          key={clash.part.name}
          form={form}
          part={clash.part.name}
          label={labelOf(clash)}
          sides={Object.keys(clash.sides)}
          textOf={(side) => textOf(clash.part, clash.sides[side])}
          hasSide={(values, side) => hasSide(values, clash, side)}
          onPick={(side) => takeSide(clash, side)}
        />
      ))}
    </ElsewhereCard>
  );
}
