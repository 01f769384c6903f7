import {
  type CustomRendererProps,
  type TBlock,
  type TNode,
  TNodeChildrenRenderer,
  useContentWidth,
} from "@native-html/render";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useServices } from "../../context/ServicesContext";
import { formatRowLabel, getNodeText, listTableRows, measureColumns } from "../../lib/htmlTable";
import { createThemedStyles } from "../../theme/createThemedStyles";
import { SPACING } from "../../theme/layout";
import { TEXT_STYLES } from "../../theme/typography";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Divider from "../ui/Divider";

const CELL_SPACING = SPACING.md;

/** Wraps text in every column. Where words would break, each row becomes a labelled stack. */
export default function HtmlTable({ tnode }: CustomRendererProps<TBlock>): ReactElement {
  const styles = useStyles();
  const fontSize = TEXT_STYLES.bodyMedium.fontSize * useServices().device.getFontScale();
  const rows = listTableRows(tnode);
  const headerCells = rows[0]?.every((cell) => cell.tagName === "th") ? rows[0] : undefined;
  const columnNames = headerCells?.map(getNodeText) ?? [];
  const columnStyles = measureColumns(rows).map(({ minWidth, maxWidth }) => ({
    width: minWidth * fontSize,
    flexGrow: 1 + maxWidth - minWidth,
  }));
  const minTableWidth = columnStyles.reduce<number>(
    (sum, { width }) => sum + width + CELL_SPACING,
    CELL_SPACING,
  );
  const isStacked = minTableWidth > useContentWidth();

  function renderColumns(cells: TNode[]): ReactElement {
    return (
      <View style={[styles.row, cells === headerCells && styles.headerRow]}>
        {columnStyles.map((columnStyle, index) => (
          <View key={index} style={columnStyle}>
            {cells[index] && <TNodeChildrenRenderer tnode={cells[index]} />}
          </View>
        ))}
      </View>
    );
  }

  function renderStack(cells: TNode[]): ReactElement {
    return (
      <View style={styles.stack}>
        {cells.map((cell, index) => (
          <View key={index}>
            {columnNames[index] ? (
              <AppText variant="chip" color="textSecondary">
                {columnNames[index]}
              </AppText>
            ) : null}
            <TNodeChildrenRenderer tnode={cell} />
          </View>
        ))}
      </View>
    );
  }

  function renderRow(cells: TNode[], index: number): ReactElement {
    const label = formatRowLabel(cells, cells === headerCells ? [] : columnNames);
    return (
      <View key={index} accessible={label !== undefined} accessibilityLabel={label}>
        {index > 0 && <Divider />}
        {isStacked ? renderStack(cells) : renderColumns(cells)}
      </View>
    );
  }

  const visibleRows = isStacked ? rows.filter((cells) => cells !== headerCells) : rows;
  return (
    <Card isPadded={false} style={styles.table}>
      {visibleRows.map(renderRow)}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { marginBottom: SPACING.md },
  row: { flexDirection: "row", gap: CELL_SPACING, padding: CELL_SPACING },
  headerRow: { paddingVertical: SPACING.sm, backgroundColor: colors.surfaceVariant },
  stack: { gap: SPACING.sm, padding: CELL_SPACING },
}));
