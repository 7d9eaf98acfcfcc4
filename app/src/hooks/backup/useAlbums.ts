import { useCallback } from 'react';
import type { PhotoAlbum, PhotoLibrary } from '@/platform/photoLibrary';
import { useRequest, type RequestState } from '../useRequest';
import { useSession } from '../useSession';

export interface AlbumWithCover extends PhotoAlbum {
  coverAssetId: string | null;
}

/** Loads the albums that hold a photo or a video, and the chosen ones, largest first. */
export function useAlbums(): RequestState<AlbumWithCover[]> {
  const { platform, photoBackup } = useSession();
  return useRequest(
    useCallback(async () => {
      const { albumIds } = photoBackup.configStore.getState();
      return (await listAlbumsWithCovers(platform.photoLibrary))
        .filter((album) => album.coverAssetId !== null || albumIds?.includes(album.id))
        .sort((left, right) => right.assetCount - left.assetCount);
    }, [platform, photoBackup]),
  );
}

async function listAlbumsWithCovers(photoLibrary: PhotoLibrary): Promise<AlbumWithCover[]> {
  const albums = await photoLibrary.listAlbums();
  return Promise.all(
    albums.map(async (album) => {
      const query = { albumId: album.id, includesVideos: true, offset: 0, limit: 1 };
      const [coverAsset] = await photoLibrary.listAssets(query);
      return { ...album, coverAssetId: coverAsset?.id ?? null };
    }),
  );
}
