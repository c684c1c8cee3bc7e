import styles from "../../styles/sales/FigureTiles.styles";
import Row from "../Row";
import Tile from "../Tile";

/** Tiles wide enough for a year's revenue, so they wrap on a phone. */
export default function FigureTiles({ tiles }) {
  return (
    <Row wrap>
      {tiles.map((tile) => (
        <Tile key={tile.label} {...tile} style={styles.tile} />
      ))}
    </Row>
  );
}
