import { BottomSheetFlatList } from '@gorhom/bottom-sheet';

import { Sheet } from '@/components/overlays/Sheet';
import type { Instalment } from '@/lib/tools/loan';

import { InstalmentHeadings, InstalmentRow, useFitsColumns } from './InstalmentRow';

interface Props {
  instalments: Instalment[];
  startDay: string;
  onClose: () => void;
}

const keyOf = ({ number }: Instalment) => String(number);

export function AmortisationTable({ instalments, startDay, onClose }: Props) {
  const hasColumns = useFitsColumns(instalments);
  return (
    <Sheet title="Amortisation table" onClose={onClose}>
      {hasColumns && <InstalmentHeadings />}
      <BottomSheetFlatList
        tabIndex={0}
        data={instalments}
        keyExtractor={keyOf}
        renderItem={({ item }: { item: Instalment }) => (
          <InstalmentRow instalment={item} {...{ startDay, hasColumns }} />
        )}
        initialNumToRender={16}
        maxToRenderPerBatch={24}
      />
    </Sheet>
  );
}
