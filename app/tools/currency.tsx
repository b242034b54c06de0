import { CurrencyPage } from '@/components/currency/CurrencyPage';

export default function CurrencyScreen() {
  return <CurrencyPage />;
}
