import { normalizeSearchText, WEEKDAY_LABELS } from "@leylek/shared";

const NAME_WORDS = ["name", "ad", "adı", "isim"];
const DESCRIPTION_WORDS = ["description", "açıklama"];
const ENGLISH_WORDS = ["en", "English", "İngilizce"];
const TURKISH_WORDS = ["tr", "Turkish", "Türkçe"];
const OPENING_WORDS = ["opens", "open", "opening", "opening time", "açılış", "açılış saati"];
const CLOSING_WORDS = ["closes", "close", "closing", "closing time", "kapanış", "kapanış saati"];
/** Saturday has a second common abbreviation in Turkish. */
const SATURDAY_WORDS = ["Cmt"];

/** Returns each pair of words in both orders. */
function combineWords(firstWords: string[], secondWords: string[]): string[] {
  return firstWords.flatMap((first) =>
    secondWords.flatMap((second) => [`${first} ${second}`, `${second} ${first}`]),
  );
}

/** Each column's standard header, with the other headers that mean the same. */
const COLUMN_ALIASES = {
  ID: ["place ID"],
  Name: [
    ...NAME_WORDS,
    ...["tenant", "brand", "kiracı", "marka", "mağaza"],
    ...combineWords(["place", "tenant", "brand", "shop", "store"], ["name"]),
    ...combineWords(["kiracı", "marka", "mağaza", "işletme"], ["adı"]),
  ],
  "Name (EN)": combineWords(NAME_WORDS, ENGLISH_WORDS),
  "Name (TR)": combineWords(NAME_WORDS, TURKISH_WORDS),
  Category: ["kategori"],
  Zone: ["bölge"],
  Floor: ["level", "kat"],
  "Nearest gate": ["gate", "kapı", "en yakın kapı"],
  "Description (EN)": ["description", ...combineWords(DESCRIPTION_WORDS, ENGLISH_WORDS)],
  "Description (TR)": ["açıklama", ...combineWords(DESCRIPTION_WORDS, TURKISH_WORDS)],
  Hours: ["opening hours", "saatler", "çalışma saatleri"],
  Opens: OPENING_WORDS,
  Closes: CLOSING_WORDS,
  "Open 24 hours": ["open24", "24 saat açık"],
  "Duty-free": ["gümrüksüz"],
  Hidden: ["is hidden", "gizli"],
  X: ["position X", "konum X"],
  Y: ["position Y", "konum Y"],
  Version: [],
};

type Weekday = "Monday" | "Tuesday" | "Wednesday" | "Thursday" | "Friday" | "Saturday" | "Sunday";
export type Column = keyof typeof COLUMN_ALIASES | Weekday | `${Weekday} ${"opens" | "closes"}`;

/** Hours are given as a range in one column, or as two times in two columns. */
export type HoursColumns = Record<"range" | "opens" | "closes", Column>;

export const NAME_COLUMNS: Column[] = ["Name (EN)", "Name (TR)", "Name"];
export const EVERY_DAY_COLUMNS: HoursColumns = { range: "Hours", opens: "Opens", closes: "Closes" };

/** Monday first. */
export const WEEKDAY_COLUMNS = WEEKDAY_LABELS.map(({ long, short }) => {
  const weekday = long.en as Weekday;
  const columns: HoursColumns = {
    range: weekday,
    opens: `${weekday} opens`,
    closes: `${weekday} closes`,
  };
  const extraWords = weekday === "Saturday" ? SATURDAY_WORDS : [];
  return { ...columns, dayWords: [long.en, long.tr, short.en, short.tr, ...extraWords] };
});

const ALL_ALIASES = [
  ...Object.entries(COLUMN_ALIASES),
  ...WEEKDAY_COLUMNS.flatMap(({ range, opens, closes, dayWords }) => [
    [range, [...dayWords, ...combineWords(dayWords, ["hours"])]],
    [opens, combineWords(dayWords, OPENING_WORDS)],
    [closes, combineWords(dayWords, CLOSING_WORDS)],
  ]),
] as [Column, string[]][];

const COLUMNS_BY_HEADER = new Map(
  ALL_ALIASES.flatMap(([column, aliases]) =>
    [column, ...aliases].map((header) => [normalizeSearchText(header), column]),
  ),
);

/** Ignores case, spaces, punctuation and diacritics. */
export function findColumn(header: string): Column | undefined {
  return COLUMNS_BY_HEADER.get(normalizeSearchText(header));
}
