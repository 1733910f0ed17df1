import { View } from 'react-native';
import type { PostRow } from '../../../shared/sync/collections';
import { Text } from '../../../shared/ui';
import { AttachmentList } from '../../attachments';
import { BlankMessageNote, MessageText } from '../../comments';
import type { ProjectView } from '../../projects';
import { CLAMPED_LINE_COUNT, isLongText } from '../domain/feed';
import { parseSections, type Section } from '../domain/sections';

const MAX_PREVIEW_SECTION_COUNT = 5;

interface PostContentProps {
  project: ProjectView;
  post: PostRow;
  /** Clamps long text and limits the attachments, for the feed. */
  isPreview?: boolean;
}

/** A post's text and attachments. A weekly update leads with its photos and has headings. */
export function PostContent({ project, post, isPreview = false }: PostContentProps) {
  const isUpdate = post.kind === 'weekly_update';
  const sections: Section[] = isUpdate ? parseSections(post.text) : [{ text: post.text }];
  const shownSections = isPreview ? sections.slice(0, MAX_PREVIEW_SECTION_COUNT) : sections;
  const isClamped = (text: string) => isPreview && isLongText(text);
  const hasMore =
    shownSections.length < sections.length || sections.some(({ text }) => isClamped(text));
  const attachments = (
    <AttachmentList projectId={project.id} mediaIds={post.mediaIds} isPreview={isPreview} />
  );
  return (
    <>
      {isUpdate && attachments}
      {post.text !== '' &&
        shownSections.map(({ heading, text }, index) => (
          <View key={index} className="gap-1">
            {heading ? (
              <Text variant="label" color="mutedText" className="uppercase tracking-[0.6px]">
                {heading}
              </Text>
            ) : null}
            <MessageText
              project={project}
              text={text}
              mentionedUserIds={post.mentionedUserIds}
              numberOfLines={isClamped(text) ? CLAMPED_LINE_COUNT : undefined}
              isSelectable={!isPreview}
            />
          </View>
        ))}
      {hasMore && (
        <Text weight="semibold" color="link" className="-mt-2">
          Read more
        </Text>
      )}
      <BlankMessageNote message={post} />
      {!isUpdate && attachments}
    </>
  );
}
