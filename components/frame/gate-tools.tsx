import type { ReactElement } from 'react';

import { ToolGate } from '@/components/paywall/ToolGate';
import { CATALOGUE } from '@/constants/tools';

/** The root stack's `screenLayout`. It gates every screen under a tool's route, so a deep link cannot pass. */
export function gateTools({ route, children }: { route: { name: string }; children: ReactElement }) {
  const [folder, name, screen = 'index'] = route.name.split('/');
  const tool = folder === 'tools' && CATALOGUE.find((each) => each.route === name);
  return tool ? <ToolGate {...{ tool, screen }}>{children}</ToolGate> : children;
}
