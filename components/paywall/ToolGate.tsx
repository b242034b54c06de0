import { router, useIsFocused, type Href } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Frame } from '@/components/frame/Frame';
import type { Tool } from '@/constants/tools';
import { hasRows } from '@/db/tables';
import { useEntitlement, useIsLocked } from '@/store/premium';

import { Paywall } from './Paywall';

/** One of a tool's screens, or the Paywall in its place, as the catalogue says. */
export function ToolGate({ tool, screen, children }: { tool: Tool; screen: string; children: ReactNode }) {
  const isLocked = useIsLocked(tool);
  const [isRestoring, setRestoring] = useState(false);
  const { kept } = tool;
  const reader = screen === 'index' && kept?.reader;

  // Undefined until storage has answered. It is asked again after a retry or a lapse, and on coming back from the reader.
  const [hasData, setHasData] = useState(kept ? undefined : false);
  const entitlement = useEntitlement((state) => state.entitlement);
  const offersReader = useIsFocused() && reader;
  useEffect(() => {
    if (kept) hasRows(kept.table).then(setHasData, () => setHasData(false));
  }, [kept, entitlement, isLocked, offersReader]);

  if (!isRestoring && (!isLocked || (hasData && !reader))) return children;
  if (hasData === undefined) return <Frame title={tool.name} />;
  return (
    <Paywall onRestoring={setRestoring}>
      {hasData && reader && (
        <Button
          kind="soft"
          icon="time-outline"
          label={reader.name}
          onPress={() => router.navigate(`/tools/${tool.route}/${reader.screen}` as Href)}
        />
      )}
    </Paywall>
  );
}
