import { useEffect, useRef, useState } from 'react';

import { Button } from '@/components/Button';
import { Panel } from '@/components/Panel';
import { Frame } from '@/components/Frame';
import { IconRow } from '@/components/IconRow';
import { Notice } from '@/components/Notice';
import { Txt } from '@/components/Txt';
import { usePalette } from '@/components/use-look';
import { ECB_CREDIT, CATALOGUE } from '@/constants/tools';
import { loadOffers, purchase, restorePurchases, useEntitlement, usePremium } from '@/store/premium';

import { describePremium } from './describe-premium';

const LABELS = { trial: 'Start 3-day free trial', yearly: 'Yearly', lifetime: 'Lifetime' };

type Job = () => Promise<string | undefined>;

export function Paywall({ onUnlocked }: { onUnlocked?: () => void }) {
  const palette = usePalette();
  const { entitlement, offers } = useEntitlement();
  const premium = usePremium();
  const [failure, setFailure] = useState<{ text: string; retry: Job }>();
  const isBusy = useRef(false);

  useEffect(() => {
    void loadOffers().then((text) => text && setFailure({ text, retry: loadOffers }));
  }, []);

  const run = async (job: Job) => {
    if (isBusy.current) return;
    isBusy.current = true;
    const text = await job();
    isBusy.current = false;
    setFailure(text ? { text, retry: job } : undefined);
    if (!text && job !== loadOffers) onUnlocked?.();
  };

  return (
    <Frame title="Premium">
      {entitlement && entitlement.kind !== 'none' && (
        <Notice kind="info" text={describePremium(entitlement, premium)} />
      )}
      <Panel>
        {CATALOGUE.filter((tool) => tool.premium).map(({ name, hint, icon, color }) => (
          <IconRow key={name} {...{ name, hint, icon, color }} />
        ))}
        <IconRow name="All nine themes" hint="In light and dark" icon="color-palette-outline" color={palette.accent} />
      </Panel>
      {failure && <Notice text={failure.text} action={{ label: 'Retry', onPress: () => run(failure.retry) }} />}
      {offers.map(({ kind, price }, index) => (
        <Button
          key={kind}
          kind={index === 0 ? 'main' : 'soft'}
          label={price ? `${LABELS[kind]} · ${price}` : LABELS[kind]}
          onPress={() => run(() => purchase(kind))}
        />
      ))}
      <Button kind="soft" icon="refresh-outline" label="Restore purchases" onPress={() => run(restorePurchases)} />
      <Txt kind="hint">This version takes no money: your choice is only recorded on this device.</Txt>
      <Txt kind="hint">{ECB_CREDIT}</Txt>
    </Frame>
  );
}
