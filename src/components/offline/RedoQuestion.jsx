import Bullets from "../Bullets";
import FieldFrame from "../fields/FieldFrame";
import Question from "../Question";
import Text from "../Text";

/** What `chooseSteps` asks: its `sections` are lists, and `asks` stands right above the answers. */
export default function RedoQuestion({ question }) {
  const { sections, asks } = question;
  return (
    <Question question={question}>
      {() => (
        <>
          {sections.map(({ label, lines }) => (
            <FieldFrame key={label} label={label}>
              <Bullets label={label} lines={lines} />
            </FieldFrame>
          ))}
          {Boolean(asks) && <Text variant="heading">{asks}</Text>}
        </>
      )}
    </Question>
  );
}
