/** The iOS widget. It runs in expo-widgets' own engine, as the bundle that `scripts/build-widget.js` makes. */
import { Button, HStack, Link, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  buttonStyle,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  truncationMode,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import { PAY_LINK } from '@/constants/companions';
import { CORNER, SPACE } from '@/constants/tokens';
import type { Tap } from '@/lib/companion/keypad';
import { tapWithOutbox, type OutboxState } from '@/lib/companion/outbox';

import { SIZE, viewWidget } from '../view';
import { PLACEHOLDER } from './placeholder';

export interface WidgetProps {
  /** An `OutboxState` as JSON, since props are stored in a property list, which has no null. */
  state: string;
}

/** iOS gives no props when it draws a placeholder, such as while the widget is being added. */
export function layout(props: WidgetProps | undefined, environment: WidgetEnvironment) {
  const state = props?.state ? (JSON.parse(props.state) as OutboxState) : PLACEHOLDER;
  const scheme = environment.colorScheme === 'dark' ? 'dark' : 'light';
  const { palette, line, figure, figureInk, rows, clock } = viewWidget(state, scheme, new Date());

  // What a press returns is stored as the new props.
  const onTap = (tap: Tap) => (): WidgetProps => ({ state: JSON.stringify(tapWithOutbox(state, tap, Date.now())) });

  // A tinted home screen draws every opaque colour alike, which would hide the labels.
  const isTinted = environment.widgetRenderingMode === 'accented' || environment.widgetRenderingMode === 'vibrant';
  const tile = (fill: Parameters<typeof foregroundStyle>[0]) => [
    background(isTinted ? palette.glass : fill),
    clipShape('roundedRectangle', CORNER.field),
  ];
  const type = (size: number, ink: string) => [font({ size, weight: 'medium' }), foregroundStyle(ink), lineLimit(1)];

  const clockFace = (
    <Text
      modifiers={[
        ...type(SIZE.button, palette.accent),
        padding({ horizontal: SPACE.m }),
        frame({ maxWidth: Infinity, minHeight: SIZE.clock }),
        ...tile(palette.accentTint),
      ]}
    >
      {clock.label}
    </Text>
  );

  return (
    <VStack spacing={SIZE.gap} modifiers={[padding({ all: SIZE.edge }), containerBackground(palette.page, 'widget')]}>
      <VStack
        alignment="trailing"
        spacing={0}
        modifiers={[
          padding({ horizontal: SPACE.m }),
          frame({ maxWidth: Infinity, minHeight: SIZE.display, alignment: 'trailing' }),
          ...tile({
            type: 'linearGradient',
            colors: [palette.displayStart, palette.displayEnd],
            startPoint: { x: 0, y: 0 },
            endPoint: { x: 1, y: 1 },
          }),
        ]}
      >
        {/* An empty text has no height, and the other line would move. */}
        <Text modifiers={[...type(SIZE.line, palette.onDisplaySoft), truncationMode('head')]}>{line || ' '}</Text>
        <Text modifiers={[...type(SIZE.figure, figureInk), minimumScaleFactor(0.3)]}>{figure || ' '}</Text>
      </VStack>
      {rows.map((row, index) => (
        <HStack key={index} spacing={SIZE.gap}>
          {row.map(({ key, label, spoken, fill, ink }) => (
            <Button
              key={key}
              target={key}
              onPress={onTap({ kind: 'key', key })}
              modifiers={[buttonStyle('plain'), accessibilityLabel(spoken)]}
            >
              <Text
                modifiers={[...type(SIZE.key, ink), frame({ maxWidth: Infinity, maxHeight: Infinity }), ...tile(fill)]}
              >
                {label}
              </Text>
            </Button>
          ))}
        </HStack>
      ))}
      {clock.press ? (
        // The target names the direction, so a second tap before the redraw does not undo the first.
        <Button
          target={`clock-${clock.press.direction}`}
          onPress={onTap(clock.press)}
          modifiers={[buttonStyle('plain')]}
        >
          {clockFace}
        </Button>
      ) : (
        <Link destination={PAY_LINK}>{clockFace}</Link>
      )}
    </VStack>
  );
}
