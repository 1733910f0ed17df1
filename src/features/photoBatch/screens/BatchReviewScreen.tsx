import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { limits } from '../../../shared/api/generated/rules';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  Button,
  FieldError,
  Header,
  Screen,
  ScrollScreen,
  Text,
  TextField,
} from '../../../shared/ui';
import { ArchivedNotice, AudienceBar, LabelPicker, ProjectGate } from '../../projects';
import { BatchPhotos } from '../components/BatchPhotos';
import { countPosts } from '../domain/photoBatch';
import { useBatchReview, type BatchReviewProps } from '../hooks/useBatchReview';
import { usePhotoBatch } from '../hooks/usePhotoBatch';

function formatHint(photoCount: number): string {
  const postCount = countPosts(photoCount);
  const hint = 'Tap a photo to edit or caption it.';
  return postCount > 1
    ? `They go out as ${postCount} posts of up to ${limits.attachedPhotoCount}. ${hint}`
    : hint;
}

function BatchReview(props: BatchReviewProps) {
  const { project, batch } = props;
  const review = useBatchReview(props);
  const { details, errors, changeDetail } = review;
  return (
    <ScrollScreen
      header={<Header title={review.title} />}
      footer={
        <>
          <FieldError message={(errors.roomId ?? errors.categoryId ?? errors.text)?.message} />
          <AudienceBar
            project={project}
            audience={review.audience}
            onChange={visibility => changeDetail('visibility', visibility)}
          />
          <Button
            label={`Post ${review.title}`}
            isBusy={review.isPosting}
            isDisabled={project.archived}
            onPress={review.post}
          />
        </>
      }
    >
      {project.archived && <ArchivedNotice className="mb-3" />}
      <BatchPhotos projectId={project.id} photos={batch.photos} review={review} />
      <Text variant="secondary" color="mutedText" className="mt-2">
        {formatHint(batch.photos.length)}
      </Text>
      <LabelPicker
        title="Room"
        labels={project.rooms}
        value={details.roomId}
        onChange={roomId => changeDetail('roomId', roomId ?? '')}
      />
      <LabelPicker
        title="Category"
        labels={project.categories}
        value={details.categoryId}
        onChange={categoryId => changeDetail('categoryId', categoryId ?? '')}
      />
      <View className="mt-4">
        <TextField
          label="Note (optional)"
          placeholder="Rough-in before drywall"
          multiline
          value={details.text}
          onChangeText={text => changeDetail('text', text)}
        />
      </View>
      <Button
        label={`Discard ${review.title}`}
        icon={Trash2}
        variant="dangerLink"
        size="compact"
        className="mt-3 self-center"
        onPress={() => review.discardPhotos(batch.photos)}
      />
    </ScrollScreen>
  );
}

export function BatchReviewScreen({ route }: ScreenProps<'BatchReview'>) {
  const { projectId } = route.params;
  const { batch, store } = usePhotoBatch(projectId);
  // The batch is empty while the screen closes.
  if (!batch?.photos.length) return <Screen>{null}</Screen>;
  return (
    <ProjectGate projectId={projectId}>
      {project => <BatchReview project={project} batch={batch} store={store} />}
    </ProjectGate>
  );
}
