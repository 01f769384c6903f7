import type { Direction } from "@leylek/shared";

export type Region = "domestic" | "europe" | "asia_africa" | "americas";

/** The relative traffic in each hour of the day, from 00:00. */
export const HOURLY_WEIGHTS: Record<Region, Record<Direction, number[]>> = {
  domestic: {
    departure: [0, 1, 2, 0, 0, 0, 1, 5, 2, 4, 2, 2, 3, 2, 3, 3, 2, 1, 4, 3, 1, 1, 1, 1],
    arrival: [1, 1, 0, 0, 1, 2, 1, 1, 1, 1, 1, 5, 3, 4, 3, 3, 3, 3, 2, 1, 1, 2, 2, 1],
  },
  europe: {
    departure: [0, 1, 1, 0, 0, 0, 1, 4, 9, 4, 1, 3, 3, 5, 4, 7, 3, 4, 2, 3, 2, 2, 2, 0],
    arrival: [1, 0, 0, 1, 1, 2, 1, 0, 1, 1, 2, 7, 6, 6, 8, 5, 3, 6, 3, 2, 1, 2, 3, 6],
  },
  asia_africa: {
    departure: [1, 9, 7, 2, 1, 0, 0, 1, 4, 2, 1, 1, 0, 1, 1, 4, 1, 2, 3, 4, 5, 5, 2, 1],
    arrival: [1, 1, 1, 1, 3, 5, 2, 2, 3, 3, 4, 5, 4, 3, 3, 2, 1, 2, 1, 1, 1, 0, 2, 2],
  },
  americas: {
    departure: [0, 2, 0, 0, 0, 0, 1, 1, 2, 1, 1, 0, 0, 2, 4, 5, 0, 0, 1, 0, 1, 0, 0, 0],
    arrival: [0, 0, 0, 0, 0, 2, 1, 0, 0, 0, 1, 1, 1, 1, 1, 2, 4, 4, 1, 0, 0, 0, 1, 0],
  },
};

/** The airport codes, separated by spaces, for each number of daily round trips. */
type RoutesByFrequency = Record<number, string>;

/** The round trips of a group take consecutive pairs of flight numbers from `firstNumber`. */
export type RouteGroup = [
  carrierCode: string,
  firstNumber: number,
  region: Region,
  routes: RoutesByFrequency,
];

/** The airlines and routes are real. The frequencies are rough, and most numbers are invented. */
export const ROUTE_GROUPS: RouteGroup[] = [
  ["TK", 3, "americas", { 2: "JFK ATL BOG GRU IAD IAH LAX MEX MIA ORD SFO" }],
  ["TK", 61, "americas", { 1: "BOS CCS DEN DFW DTW EWR HAV PTY SEA YUL YVR YYZ" }],
  ["TK", 101, "asia_africa", { 5: "GYD JED MED", 4: "AMM CAI DXB IKA RUH TAS TBS" }],
  ["TK", 201, "asia_africa", { 3: "ALG BEY BGW BKK DOH EBL KUL KWI TUN" }],
  ["TK", 301, "asia_africa", { 2: "ALA ASB AUH BAH BOM BSZ BUS DAC DEL DMM ISB KHI LHE MCT NQZ" }],
  ["TK", 401, "asia_africa", { 2: "CAN CGK CMB DPS HAN HKG ICN MLE MNL PEK PVG SGN SIN TPE" }],
  ["TK", 501, "asia_africa", { 2: "ACC CMN DAR DLA DSS HBE HRG JNB KGL MRU NBO RAK SSH ZNZ" }],
  ["TK", 601, "asia_africa", { 1: "ABV ADD BEN BJL BKO COO CPT EBB FIH JIB LAD LOS MGQ MJI SEZ" }],
  ["TK", 701, "asia_africa", { 1: "BSR DAM DYU HKT HND IFN KBL KIX KTM MHD NRT SKD TBZ UGC" }],
  ["TK", 801, "asia_africa", { 1: "AQJ ASM BHK FEG ISU KIK MBA NDJ NIM NKC NSI ORN OUA PNR TIF" }],
  ["TK", 901, "europe", { 7: "ECN VKO", 3: "LED RMO" }],
  ["TK", 1001, "europe", { 3: "ARN BEG BRU BUD CPH DUB GVA LGW LIS OSL OTP PRG SOF TGD VCE ZAG" }],
  ["TK", 1201, "europe", { 2: "AGP BHX BIO BLQ BOD BRE BRI CGN CTA EDI GOT HAJ HEL KRK LJU LUX" }],
  ["TK", 1301, "europe", { 2: "LYS MLA MRS NAP NCE NUE OPO PRN RIX SJJ SKG SKP TLL TLS VLC WAW" }],
  ["TK", 1401, "europe", { 2: "CND LEJ PMO SVQ SZG TRN VNO", 1: "BLL CLJ KZN TIV VAR" }],
  ["TK", 1501, "europe", { 4: "AMS ATH DUS FCO FRA HAM MAD MAN MXP STR VIE ZRH" }],
  ["TK", 1801, "europe", { 7: "CDG", 6: "BCN BER MUC" }],
  ["TK", 1979, "europe", { 6: "LHR" }],
  ["TK", 2101, "domestic", { 15: "ADB AYT ESB", 10: "COV" }],
  ["TK", 2301, "domestic", { 6: "ASR DIY GZT TZX", 4: "BJV DLM KYA NAV SZF" }],
  ["TK", 2501, "domestic", { 3: "BAL DNZ ERZ EZS MLX MSR OGU" }],
  ["TK", 2601, "domestic", { 2: "EDO GNY GZP HTY IGD KCM KSY MQM NKT NOP TJK VAS" }],
  ["TK", 2701, "domestic", { 1: "ADF BGG ERC ISE KFS KZR MZH ONQ YKO" }],
  ["PC", 2091, "domestic", { 3: "ADB" }],
  ["A3", 991, "europe", { 4: "ATH" }],
  ["A4", 3051, "europe", { 3: "AER", 1: "KRR MRV" }],
  ["AF", 1389, "europe", { 1: "CDG" }],
  ["B2", 783, "europe", { 1: "MSQ" }],
  ["BA", 717, "europe", { 4: "LHR" }],
  ["BT", 711, "europe", { 1: "RIX" }],
  ["DP", 991, "europe", { 1: "KZN MCX VKO" }],
  ["FV", 6851, "europe", { 2: "AER", 1: "LED" }],
  ["GQ", 671, "europe", { 1: "ATH" }],
  ["JU", 421, "europe", { 1: "BEG INI" }],
  ["KL", 1959, "europe", { 1: "AMS" }],
  ["KM", 791, "europe", { 1: "MLA" }],
  ["LH", 1299, "europe", { 2: "FRA" }],
  ["LO", 133, "europe", { 3: "WAW", 1: "KRK" }],
  ["RO", 261, "europe", { 1: "OTP" }],
  ["S7", 3749, "europe", { 1: "DME" }],
  ["SU", 2131, "europe", { 6: "SVO", 1: "KRR SVX" }],
  ["TO", 3421, "europe", { 2: "ORY", 1: "NTE" }],
  ["U6", 773, "europe", { 1: "SVX" }],
  ["UX", 1153, "europe", { 1: "MAD" }],
  ["W6", 2429, "europe", { 2: "BUD LGW" }],
  ["4O", 403, "europe", { 1: "TGD" }],
  ["5F", 323, "europe", { 1: "RMO" }],
  ["AH", 3013, "asia_africa", { 4: "ALG", 1: "CZL" }],
  ["AT", 911, "asia_africa", { 1: "CMN" }],
  ["CA", 859, "asia_africa", { 1: "PEK" }],
  ["CZ", 679, "asia_africa", { 1: "PKX" }],
  ["EK", 117, "asia_africa", { 3: "DXB" }],
  ["EY", 541, "asia_africa", { 1: "AUH" }],
  ["FZ", 755, "asia_africa", { 2: "DXB" }],
  ["G9", 321, "asia_africa", { 1: "SHJ" }],
  ["GF", 43, "asia_africa", { 2: "BAH" }],
  ["HY", 271, "asia_africa", { 3: "TAS" }],
  ["IA", 221, "asia_africa", { 2: "BGW", 1: "KIK NJF" }],
  ["IR", 717, "asia_africa", { 2: "IKA" }],
  ["J2", 75, "asia_africa", { 3: "GYD" }],
  ["KC", 911, "asia_africa", { 1: "ALA GUW NQZ" }],
  ["KU", 153, "asia_africa", { 1: "KWI" }],
  ["ME", 265, "asia_africa", { 2: "BEY" }],
  ["MS", 735, "asia_africa", { 3: "CAI" }],
  ["MU", 703, "asia_africa", { 1: "PVG" }],
  ["NH", 219, "asia_africa", { 1: "HND" }],
  ["OZ", 551, "asia_africa", { 1: "ICN" }],
  ["QR", 237, "asia_africa", { 3: "DOH" }],
  ["RJ", 163, "asia_africa", { 2: "AMM" }],
  ["SQ", 391, "asia_africa", { 1: "SIN" }],
  ["SV", 255, "asia_africa", { 4: "JED", 2: "MED RUH" }],
  ["T5", 401, "asia_africa", { 4: "ASB" }],
  ["TG", 901, "asia_africa", { 1: "BKK" }],
  ["TU", 215, "asia_africa", { 2: "TUN" }],
  ["W5", 113, "asia_africa", { 3: "IKA" }],
  ["XY", 291, "asia_africa", { 1: "JED RUH" }],
  ["6E", 11, "asia_africa", { 1: "DEL BOM" }],
];

export const CODESHARE_PARTNERS = "6E AC AV B6 GF HY JU LO MH MS NH PK SQ TG TP UA".split(" ");
