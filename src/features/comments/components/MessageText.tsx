import { Linking } from 'react-native';
import { logError } from '../../../shared/logging/logError';
import { showToast, Text, type ColorName } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { parseRichText } from '../domain/richText';

function openLink(url: string): void {
  Linking.openURL(url).catch((error: unknown) => {
    logError('link.open', error);
    showToast("Couldn't open this link.");
  });
}

interface MessageTextProps {
  project: ProjectView;
  text: string;
  mentionedUserIds?: string[];
  color?: ColorName;
  numberOfLines?: number;
  /** Leave it off inside a pressable row, where Android gives taps to the selection. */
  isSelectable?: boolean;
}

/** Text with highlighted mentions and tappable links. */
export function MessageText({
  project,
  text,
  mentionedUserIds = [],
  color,
  numberOfLines,
  isSelectable = false,
}: MessageTextProps) {
  if (text === '') return null;
  const names = mentionedUserIds.map(userId => project.getPerson(userId).name);
  return (
    <Text color={color} numberOfLines={numberOfLines} selectable={isSelectable}>
      {parseRichText(text, names).map((segment, index) => {
        switch (segment.kind) {
          case 'plain':
            return segment.text;
          case 'mention':
            return (
              <Text key={index} weight="semibold" color="link">
                {segment.text}
              </Text>
            );
          case 'link':
            return (
              <Text
                key={index}
                role="link"
                color="link"
                className="underline"
                onPress={() => openLink(segment.url)}
              >
                {segment.text}
              </Text>
            );
        }
      })}
    </Text>
  );
}
