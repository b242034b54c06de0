import { IconRow } from '@/components/content/IconRow';
import { Panel } from '@/components/content/Panel';
import { usePalette } from '@/components/hooks/use-look';
import { CATALOGUE } from '@/constants/tools';

export function PremiumFeatures() {
  const palette = usePalette();
  return (
    <Panel>
      {CATALOGUE.filter((tool) => tool.premium).map(({ name, hint, scope, icon, color }) => (
        <IconRow key={name} hint={scope ?? hint} {...{ name, icon, color }} />
      ))}
      <IconRow name="All nine themes" hint="In light and dark" icon="color-palette-outline" color={palette.accent} />
    </Panel>
  );
}
