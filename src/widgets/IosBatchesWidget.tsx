import { Capsule, HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetContent, WidgetRow } from '@/lib/widgetSnapshot';
import type { ColorScheme } from '@/theme';

import type { WidgetColors } from './widgetConfig';

/** WidgetKit renders its placeholder with no props. */
export interface IosWidgetProps {
  content?: WidgetContent;
  colorsByScheme?: Record<ColorScheme, WidgetColors>;
}

type TextStyle = Parameters<typeof font>[0]['textStyle'];

/**
 * Babel turns this function into a string that runs in the widget extension, where only the
 * exports of @expo/ui/swift-ui exist, as globals. It must use no other value of this module, and
 * no syntax that compiles to a Babel helper, such as spread or array destructuring.
 */
export function IosBatchesWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  if (!props.content || !props.colorsByScheme) {
    return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;
  }
  const content = props.content;
  const firstRow = content.rows[0];
  const family = environment.widgetFamily;
  const colors = props.colorsByScheme[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  // On the lock screen and on a tinted home screen, the system chooses the colours.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';

  function renderText(text: string, textStyle: TextStyle, isStrong: boolean, lineCount: number) {
    const color = isStrong ? colors.text : colors.textSecondary;
    const systemStyle = isStrong ? 'primary' : 'secondary';
    return (
      <Text
        modifiers={[
          font({ textStyle, weight: isStrong ? 'bold' : 'regular', design: 'rounded' }),
          foregroundStyle(isFullColor ? color : { type: 'hierarchical', style: systemStyle }),
          lineLimit(lineCount),
          minimumScaleFactor(0.8),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderLinkRow(row: WidgetRow) {
    return (
      <Link
        key={row.url}
        destination={row.url}
        modifiers={[accessibilityLabel(row.accessibilityLabel)]}
      >
        <HStack spacing={10}>
          <Capsule
            modifiers={[foregroundStyle(colors[row.kind]), frame({ width: 6, height: 30 })]}
          />
          <VStack alignment="leading" spacing={0}>
            {renderText(row.name, 'subheadline', true, 1)}
            {renderText(row.taskText, 'caption', false, 1)}
          </VStack>
          <Spacer />
          <VStack alignment="trailing" spacing={0} modifiers={[layoutPriority(1)]}>
            {renderText(row.lossText, 'subheadline', true, 1)}
            {renderText(row.lossCaption, 'caption', false, 1)}
          </VStack>
        </HStack>
      </Link>
    );
  }

  function renderBody() {
    if (family === 'accessoryInline') {
      return <Text>{firstRow ? firstRow.lossText + ' ' + firstRow.name : content.message}</Text>;
    }
    if (!firstRow) {
      return (
        <VStack alignment="leading" spacing={2}>
          {renderText(content.title, 'caption', false, 1)}
          {renderText(content.message, 'headline', true, 3)}
        </VStack>
      );
    }
    if (family === 'systemMedium') {
      return <VStack spacing={6}>{content.rows.map(renderLinkRow)}</VStack>;
    }
    if (family === 'accessoryRectangular') {
      return (
        <VStack alignment="leading" spacing={0}>
          {renderText(firstRow.lossText + ' ' + firstRow.name, 'headline', true, 1)}
          {renderText(firstRow.taskName, 'caption', true, 1)}
          {renderText(firstRow.dueText, 'caption', false, 1)}
        </VStack>
      );
    }
    return (
      <VStack alignment="leading" spacing={0}>
        {renderText(firstRow.name, 'subheadline', true, 1)}
        {renderText(firstRow.lossText, 'title', true, 1)}
        {renderText(firstRow.lossCaption, 'caption', false, 1)}
        <Spacer />
        {renderText(firstRow.taskName, 'caption', true, 1)}
        {renderText(firstRow.dueText, 'caption', false, 1)}
      </VStack>
    );
  }

  // Only the medium family has a tap target for each row. The others show and open the first batch.
  const url = firstRow && family !== 'systemMedium' ? firstRow.url : content.url;
  return (
    <HStack
      spacing={0}
      modifiers={[
        dynamicTypeSize({ max: 'xLarge' }),
        containerBackground(colors.background, 'widget'),
        widgetURL(url),
      ]}
    >
      {renderBody()}
      <Spacer minLength={0} />
    </HStack>
  );
}
