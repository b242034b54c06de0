import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Tool {
  /** Its route under /tools. */
  route: string;
  name: string;
  hint: string;
  /** What a buyer should know. On the Paywall it takes the place of the hint. */
  scope?: string;
  icon: IconName;
  color: string;
  /** Without Premium, the Paywall stands in for every screen under its route. */
  premium: boolean;
  /**
   * While this table holds rows, the screens open without Premium, so that what was stored can be read. With a
   * `reader`, the tool's first screen stays locked, and the Paywall leads to that screen.
   */
  kept?: { table: 'jobs' | 'scans'; reader?: { screen: string; name: string } };
}

// prettier-ignore
export const CATALOGUE: Tool[] = [
  { route: 'currency', name: 'Currency', hint: 'Over 30 currencies, also offline', icon: 'cash-outline', color: '#059669', premium: true },
  { route: 'units', name: 'Units', hint: 'Length, mass and more', icon: 'swap-horizontal-outline', color: '#3B82F6', premium: false },
  { route: 'time', name: 'Time', hint: 'Durations and hours', icon: 'time-outline', color: '#8B5CF6', premium: false },
  { route: 'percentage', name: 'Percentage', hint: 'Shares and changes', icon: 'pie-chart-outline', color: '#D97706', premium: false },
  { route: 'discount', name: 'Discount', hint: 'Sale price and saving', icon: 'pricetag-outline', color: '#EC4899', premium: true },
  { route: 'loan', name: 'Loan', hint: 'Payments and interest', icon: 'business-outline', color: '#0891B2', premium: true },
  { route: 'pay', name: 'Pay Tracker', hint: 'Shifts and overtime', icon: 'briefcase-outline', color: '#EA580C', premium: true, kept: { table: 'jobs' } },
  { route: 'scan', name: 'Scan', hint: 'Photo to solution', scope: 'Reads printed or typed problems: arithmetic, expanding, factorising, and linear or quadratic equations', icon: 'scan-outline', color: '#6366F1', premium: true, kept: { table: 'scans', reader: { screen: 'past', name: 'Past scans' } } },
];

/** The ECB's terms ask for this wherever its rates are shown or sold. */
export const ECB_CREDIT =
  'Exchange rates are the European Central Bank’s (ECB), free on its website. Cross rates are calculated here.';
