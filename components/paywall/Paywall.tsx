import { useEffect, useState, type ReactNode } from 'react';

import { Notice } from '@/components/content/Notice';
import { Txt } from '@/components/content/Txt';
import { Button } from '@/components/controls/Button';
import { Frame } from '@/components/frame/Frame';
import { Dialog } from '@/components/overlays/Dialog';
import { ECB_CREDIT } from '@/constants/tools';
import type { PurchaseKind } from '@/lib/premium';
import { loadOffers, purchase, restorePurchases, useEntitlement, usePremium } from '@/store/premium';
import { changeSettings } from '@/store/settings';

import { ConfirmExtension } from './ConfirmExtension';
import { describePremium } from './describe-premium';
import { PremiumFeatures } from './PremiumFeatures';
import { useAttempt, type ShopJob } from './use-attempt';

const LABELS = { trial: 'Start 3-day free trial', yearly: 'Yearly', lifetime: 'Lifetime' };

interface Props {
  /** The locked theme that led here. It is applied once unlocked. */
  themeId?: number;
  /** Premium is in force, and there is nothing more to say. The Paywall may have been left by then. */
  onDone?: () => void;
  /** True from the start of a restore until its outcome has been told, which the Paywall must stay for. */
  onRestoring?: (isRestoring: boolean) => void;
  children?: ReactNode;
}

export function Paywall({ themeId, onDone, onRestoring, children }: Props) {
  const { entitlement, offers, pending } = useEntitlement();
  const premium = usePremium();
  const [attempt, failure] = useAttempt();
  const [news, setNews] = useState<string>();
  const [extension, setExtension] = useState<PurchaseKind>();
  const plan = entitlement && entitlement.kind !== 'none' && describePremium(entitlement, premium);

  useEffect(() => attempt(loadOffers), [attempt]);

  const unlock = (job: ShopJob, announcement?: string) =>
    attempt(job, () => {
      if (themeId) void changeSettings({ themeId });
      if (announcement) setNews(announcement);
      else onDone?.();
    });
  const restore = async () => {
    onRestoring?.(true);
    const problem = await restorePurchases();
    if (problem) onRestoring?.(false);
    return problem;
  };
  const closeNews = () => {
    setNews(undefined);
    onRestoring?.(false);
    onDone?.();
  };

  return (
    <Frame title="Premium">
      {plan && <Notice kind="info" text={plan} />}
      {children}
      <PremiumFeatures />
      {failure && <Notice text={failure.text} action={{ label: 'Retry', onPress: failure.retry }} />}
      {offers.map(({ kind, price }, index) => {
        const label = premium && kind === 'yearly' && entitlement?.kind === kind ? 'Add a year' : LABELS[kind];
        return (
          <Button
            key={kind}
            kind={index === 0 ? 'main' : 'soft'}
            label={price ? `${label} · ${price}` : label}
            busy={pending === kind}
            disabled={!!pending}
            onPress={() => (premium ? setExtension(kind) : unlock(() => purchase(kind)))}
          />
        );
      })}
      <Button
        kind="soft"
        icon="refresh-outline"
        label="Restore purchases"
        busy={pending === 'restore'}
        disabled={!!pending}
        onPress={() => unlock(restore, 'Your purchase was restored')}
      />
      <Txt kind="hint">This version takes no money: your choice is only recorded on this device.</Txt>
      <Txt kind="hint">{ECB_CREDIT}</Txt>
      {extension && entitlement && (
        <ConfirmExtension
          owned={entitlement}
          kind={extension}
          onConfirm={() => unlock(() => purchase(extension), 'Premium was extended')}
          onClose={() => setExtension(undefined)}
        />
      )}
      {news && (
        <Dialog title={news} onClose={closeNews}>
          <Txt tone="textSoft">{plan}.</Txt>
          <Button label="OK" onPress={closeNews} />
        </Dialog>
      )}
    </Frame>
  );
}
