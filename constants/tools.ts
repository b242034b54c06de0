import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Tool {
  /** Its route under /tools. */
  route: string;
  name: string;
  hint: string;
  icon: IconName;
  color: string;
  premium: boolean;
}

// prettier-ignore
export const CATALOGUE = [
  { route: 'currency', name: 'Currency', hint: '30 currencies, also offline', icon: 'cash-outline', color: '#059669', premium: true },
  { route: 'units', name: 'Units', hint: 'Length, mass and more', icon: 'swap-horizontal-outline', color: '#3B82F6', premium: false },
  { route: 'time', name: 'Time', hint: 'Durations and hours', icon: 'time-outline', color: '#8B5CF6', premium: false },
  { route: 'percentage', name: 'Percentage', hint: 'Shares and changes', icon: 'pie-chart-outline', color: '#D97706', premium: false },
  { route: 'discount', name: 'Discount', hint: 'Sale price and saving', icon: 'pricetag-outline', color: '#EC4899', premium: true },
  { route: 'loan', name: 'Loan', hint: 'Payments and interest', icon: 'business-outline', color: '#0891B2', premium: true },
  { route: 'pay', name: 'Pay Tracker', hint: 'Shifts and overtime', icon: 'briefcase-outline', color: '#EA580C', premium: true },
  { route: 'scan', name: 'Scan', hint: 'Photo to solution', icon: 'scan-outline', color: '#6366F1', premium: true },
] as const satisfies Tool[];

/** The ECB's terms ask for this wherever its rates are shown or sold. */
export const ECB_CREDIT =
  'Exchange rates are the European Central Bank’s (ECB), free on its website. Cross rates are calculated here.';
