import { FlexWidget, TextWidget, type HexColor, type WidgetRepresentation } from 'react-native-android-widget';

import { PAY_LINK } from '@/constants/companions';
import { CORNER, NEUTRALS, SPACE, type Scheme } from '@/constants/tokens';
import type { Tap } from '@/lib/companion/keypad';
import type { WidgetState } from '@/lib/companion/outbox';

import { SIZE, viewWidget } from '../view';

const hex = (color: string) => color as HexColor;
const onTap = (tap: Tap) => ({ clickAction: 'TAP', clickActionData: tap });

const WHOLE = { width: 'match_parent', height: 'match_parent', borderRadius: CORNER.key } as const;
const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;
/** On Android `flex` divides only the space left after each view's own size, so a size of 0 makes them all equal. */
const ROW = { flex: 1, height: 0, width: 'match_parent', flexDirection: 'row', flexGap: SIZE.gap } as const;
const KEY = { flex: 1, width: 0, height: 'match_parent', borderRadius: CORNER.field, ...CENTRED } as const;
const BAR = { width: 'match_parent', paddingHorizontal: SPACE.m, borderRadius: CORNER.field } as const;
const LINE = { width: 'match_parent', textAlign: 'right' } as const;

function keypad(state: WidgetState, scheme: Scheme) {
  const { palette, line, figure, figureInk, rows, clock } = viewWidget(state, scheme, new Date());
  const gradient = { from: hex(palette.displayStart), to: hex(palette.displayEnd), orientation: 'TL_BR' } as const;
  return (
    <FlexWidget style={{ ...WHOLE, padding: SIZE.edge, flexGap: SIZE.gap, backgroundColor: hex(palette.page) }}>
      <FlexWidget
        clickAction="OPEN_APP"
        accessibilityLabel={`${line} ${figure}`.trim()}
        style={{ ...BAR, height: SIZE.display, justifyContent: 'center', backgroundGradient: gradient }}
      >
        <TextWidget
          text={line}
          maxLines={1}
          truncate="START"
          allowFontScaling={false}
          style={{ ...LINE, fontSize: SIZE.line, color: hex(palette.onDisplaySoft) }}
        />
        <TextWidget
          text={figure}
          maxLines={1}
          allowFontScaling={false}
          style={{ ...LINE, height: 44, fontSize: SIZE.figure, adjustsFontSizeToFit: true, color: hex(figureInk) }}
        />
      </FlexWidget>
      {rows.map((row, index) => (
        <FlexWidget key={index} style={ROW}>
          {row.map(({ key, label, spoken, fill, ink }) => (
            <FlexWidget
              key={key}
              {...onTap({ kind: 'key', key })}
              accessibilityLabel={spoken}
              style={{ ...KEY, backgroundColor: hex(fill) }}
            >
              <TextWidget text={label} allowFontScaling={false} style={{ fontSize: SIZE.key, color: hex(ink) }} />
            </FlexWidget>
          ))}
        </FlexWidget>
      ))}
      <FlexWidget
        {...(clock.press ? onTap(clock.press) : { clickAction: 'OPEN_URI', clickActionData: { uri: PAY_LINK } })}
        accessibilityLabel={clock.label}
        style={{ ...BAR, ...CENTRED, height: SIZE.clock, backgroundColor: hex(palette.accentTint) }}
      >
        <TextWidget
          text={clock.label}
          maxLines={1}
          truncate="END"
          style={{ fontSize: SIZE.button, fontWeight: '500', color: hex(palette.accent) }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function failure(text: string, scheme: Scheme) {
  const { error, errorWash } = NEUTRALS[scheme];
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={text}
      style={{ ...WHOLE, ...CENTRED, padding: SPACE.l, backgroundColor: hex(errorWash) }}
    >
      <TextWidget text={text} style={{ fontSize: SIZE.button, textAlign: 'center', color: hex(error) }} />
    </FlexWidget>
  );
}

export const drawKeypad = (state: WidgetState): WidgetRepresentation => ({
  light: keypad(state, 'light'),
  dark: keypad(state, 'dark'),
});

export const drawFailure = (text: string): WidgetRepresentation => ({
  light: failure(text, 'light'),
  dark: failure(text, 'dark'),
});
