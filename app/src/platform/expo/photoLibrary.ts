import {
  addListener,
  Album,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
  type GranularPermission,
  type PermissionResponse,
} from 'expo-media-library';
import { getAlbumsAsync } from 'expo-media-library/legacy';
import { Linking, Platform } from 'react-native';
import { logError } from '@/utils/errors';
import type { PhotoLibrary, PhotoPermission } from '../photoLibrary';
import { hayloftPhotos } from './hayloftPhotos';

const MEDIA_PERMISSIONS: GranularPermission[] = ['photo', 'video'];

export const photoLibrary: PhotoLibrary = {
  getPermission: async () => toPermission(await getPermissionsAsync(false, MEDIA_PERMISSIONS)),

  requestPermission: async () =>
    toPermission(await requestPermissionsAsync(false, MEDIA_PERMISSIONS)),

  openLimitedAccessPicker: () => presentPermissionsPicker(),

  openPermissionSettings: () => Linking.openSettings(),

  async listAlbums() {
    // Album.getAll has no counts, and on iOS it omits smart albums and albums inside folders.
    const albums = await getAlbumsAsync({ includeSmartAlbums: true });
    return albums.map(({ id, title, assetCount }) => ({ id, title: title ?? '', assetCount }));
  },

  async listAssets({ albumId, includesVideos, offset, limit }) {
    const mediaTypes = includesVideos ? [MediaType.IMAGE, MediaType.VIDEO] : [MediaType.IMAGE];
    // No orderBy: no sortable field is unique, and tied rows can change order between pages.
    const query = new Query().within(AssetField.MEDIA_TYPE, mediaTypes).offset(offset).limit(limit);
    if (albumId !== null) query.album(new Album(albumId));
    return (await query.exeForMetadata()).map((asset) => ({
      id: asset.id,
      name: asset.filename ?? 'Untitled',
      capturedAtMs: asset.creationTime ?? null,
      modifiedAtMs: asset.modificationTime ?? null,
    }));
  },

  async exportFiles(assetId, directoryUri, signal) {
    if (signal.aborted) throw new Error(`Export of ${assetId} was cancelled`);
    const cancelExport = (): void => void hayloftPhotos.cancelExport().catch(logError);
    if (Platform.OS === 'ios') signal.addEventListener('abort', cancelExport);
    try {
      return await hayloftPhotos.exportFiles(assetId, directoryUri);
    } finally {
      signal.removeEventListener('abort', cancelExport);
    }
  },

  // An id is a ph:// or content:// URI, both of which expo-image loads.
  getThumbnailUri: (assetId) => assetId,

  subscribe(listener) {
    const subscription = addListener(() => listener());
    return () => subscription.remove();
  },
};

function toPermission(response: PermissionResponse): PhotoPermission {
  if (response.granted) return response.accessPrivileges === 'limited' ? 'limited' : 'granted';
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}
