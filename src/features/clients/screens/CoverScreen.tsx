import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import {
  Chip,
  EditorHeader,
  EmptyState,
  List,
  LoadingState,
  Screen,
  Text,
  useListPadding,
} from '../../../shared/ui';
import { ManagerGate } from '../../projects';
import { PhotoChoice } from '../components/PhotoChoice';
import { useCoverScreen } from '../hooks/useCoverScreen';

function CoverEditor({ projectId }: { projectId: string }) {
  const screen = useCoverScreen(projectId);
  const { photos, coverMediaId, setCoverMediaId } = screen;
  const padding = useListPadding();
  return (
    <Screen>
      <EditorHeader
        title="Cover photo"
        submitLabel="Save"
        isBusy={screen.isSaving}
        onSubmit={screen.save}
      />
      {screen.isLoading && (
        <LoadingState shape="cards" error={screen.error} onRetry={screen.retry} />
      )}
      {!screen.isLoading && photos.length === 0 && (
        <EmptyState
          illustration="house"
          title="No photos yet"
          message="Post a photo that everyone can see, then choose it here."
        />
      )}
      {photos.length > 0 && (
        <List
          shape="rows"
          numColumns={3}
          data={photos}
          keyExtractor={photo => photo.id}
          contentContainerStyle={padding}
          ListHeaderComponent={
            <View className="items-start gap-1 px-0.5 pb-2 pt-1">
              <Text color="mutedText">Everyone sees the cover on their list of projects.</Text>
              <Chip
                role="radio"
                label="Always the newest photo"
                isSelected={coverMediaId === null}
                onPress={() => setCoverMediaId(null)}
              />
            </View>
          }
          renderItem={({ item }) => (
            <PhotoChoice
              photo={item}
              role="radio"
              isSelected={item.id === coverMediaId}
              onPress={() => setCoverMediaId(item.id)}
            />
          )}
        />
      )}
    </Screen>
  );
}

export function CoverScreen({ route }: ScreenProps<'Cover'>) {
  return (
    <ManagerGate projectId={route.params.projectId}>
      {project => <CoverEditor projectId={project.id} />}
    </ManagerGate>
  );
}
