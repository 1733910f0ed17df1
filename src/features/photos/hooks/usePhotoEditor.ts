import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { logError } from '../../../shared/logging/logError';
import type { LocalFile } from '../../../shared/ports/fileStore';
import { showToast } from '../../../shared/ui';
import { removeBlankMarks } from '../domain/markup';
import {
  createEdit,
  isSameEdit,
  setRatio,
  type CropRatio,
  type MaxSide,
  type PhotoEdit,
} from '../domain/photoEdit';
import type { PhotoOriginal } from '../domain/photoOriginals';
import type { PhotoInput } from '../domain/photoWriter';
import { useOverlays } from './useOverlays';
import { usePhotoWriter } from './usePhotoWriter';
import { useTemporaryFiles } from './useTemporaryFiles';

export type PhotoState =
  | { status: 'loading' | 'undecodable' }
  | { status: 'ready'; previewUri: string; initialEdit: PhotoEdit; edit: PhotoEdit };

export type PhotoEditorState = ReturnType<typeof usePhotoEditor>;

interface Edits {
  /** By the URI of the original. */
  states: Record<string, PhotoState>;
  /** Undefined until the user changes the size. */
  chosenMaxSide?: MaxSide;
}

function applyMaxSide(state: PhotoState = { status: 'loading' }, maxSide?: MaxSide): PhotoState {
  if (state.status !== 'ready' || maxSide === undefined) return state;
  return { ...state, edit: { ...state.edit, maxSide } };
}

/**
 * Holds the edits of one or more photos, which share one size. A photo is decoded when it is first
 * selected.
 */
export function usePhotoEditor(originals: PhotoOriginal[], lockedRatio?: CropRatio) {
  const writer = usePhotoWriter();
  const trackFile = useTemporaryFiles();
  const { registerOverlay, rasterizeOverlay } = useOverlays();
  const [{ states, chosenMaxSide }, setEdits] = useState<Edits>({ states: {} });
  const [selectedUri, selectPhoto] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const requestedUris = useRef(new Set<string>());

  const photos = originals.map(original => ({
    original,
    ...applyMaxSide(states[original.uri], chosenMaxSide),
  }));
  const selectedPhoto = photos.find(photo => photo.original.uri === selectedUri) ?? photos[0];
  const selectedOriginal = selectedPhoto?.original;

  const loadPhoto = useEffectEvent(async (original: PhotoOriginal) => {
    let state: PhotoState;
    try {
      const preview = await writer.renderPreview(original.uri);
      trackFile(preview.uri);
      const savedEdit = original.edit ?? createEdit(preview.sourceSize);
      const edit = lockedRatio ? setRatio(savedEdit, lockedRatio) : savedEdit;
      state = { status: 'ready', previewUri: preview.uri, initialEdit: edit, edit };
    } catch (error) {
      logError('photo.decode', error);
      state = { status: 'undecodable' };
    }
    setEdits(edits => ({ ...edits, states: { ...edits.states, [original.uri]: state } }));
  });

  useEffect(() => {
    if (!selectedOriginal || requestedUris.current.has(selectedOriginal.uri)) return;
    requestedUris.current.add(selectedOriginal.uri);
    void loadPhoto(selectedOriginal);
  }, [selectedOriginal]);

  function changeEdit(update: (edit: PhotoEdit) => PhotoEdit): void {
    if (!selectedOriginal) return;
    setEdits(edits => {
      const state = applyMaxSide(edits.states[selectedOriginal.uri], edits.chosenMaxSide);
      if (state.status !== 'ready') return edits;
      const edit = update(state.edit);
      return {
        states: { ...edits.states, [selectedOriginal.uri]: { ...state, edit } },
        chosenMaxSide: edit.maxSide === state.edit.maxSide ? edits.chosenMaxSide : edit.maxSide,
      };
    });
  }

  async function createInput(photo: (typeof photos)[number]): Promise<PhotoInput> {
    const { original } = photo;
    if (photo.status !== 'ready') return { original, maxSide: chosenMaxSide };
    const edit = removeBlankMarks(photo.edit);
    if (isSameEdit(edit, createEdit(edit.sourceSize))) return { original };
    const overlay = edit.marks.length > 0 ? await rasterizeOverlay(original.uri) : undefined;
    return { original, edit, overlay };
  }

  /** Resolves no files after a failure, which it shows. The edits then stay as they are. */
  async function savePhotos(): Promise<LocalFile[]> {
    setIsSaving(true);
    try {
      return await writer.writePhotos(await Promise.all(photos.map(createInput)));
    } catch (error) {
      logError('photo.save', error);
      showToast("The photo couldn't be saved. Free up some space and try again.");
      return [];
    } finally {
      setIsSaving(false);
    }
  }

  return {
    photos,
    selectedPhoto,
    lockedRatio,
    isSaving,
    hasChanges: photos.some(
      photo => photo.status === 'ready' && !isSameEdit(photo.edit, photo.initialEdit),
    ),
    selectPhoto,
    changeEdit,
    registerOverlay,
    savePhotos,
  };
}
