import type { Bytes } from '../domain/bytes';
import {
  frameAlignedPair,
  type PairAlignment,
  type PairFraming,
} from '../domain/photo/pairAlignment';
import type { Photo } from '../domain/photo/photo';
import { ALIGNMENT_LONG_SIDE_PX } from '../imaging/alignment/estimateHomography';
import { alignPhotos } from '../imaging/alignPhotos';
import type { ResizeOptions } from '../services/images';
import { type AlignmentId, readAlignmentEntry, writeAlignment } from '../storage/alignments';
import { createCleanupErrorHandler } from '../storage/errorLog';
import type { AppThunk } from './createAppStore';
import { readPhotoCopy } from './imageThunks';
import { selectLoadedJob } from './loadedJobsSlice';
import type { UnsavedPhoto } from './newPhotoThunks';

/** Skia would block the UI, and take 48 MB, to decode a 12 MP original. */
const REDUCED_COPY_OPTIONS: ResizeOptions = { maxSidePx: 2 * ALIGNMENT_LONG_SIDE_PX, quality: 0.8 };

type AlignmentThunk = AppThunk<Promise<PairAlignment | null>>;

function saveAlignment(alignmentId: AlignmentId, alignment: PairAlignment | null): AppThunk {
  return (_dispatch, getState, { storage }) =>
    storage.enqueueTask(async () => {
      // The job may have been deleted during the estimate.
      if (!selectLoadedJob(getState(), alignmentId.jobId)) return;
      await writeAlignment(storage.unlocked, alignmentId, alignment);
    });
}

function readOrEstimateAlignment(
  before: Photo,
  afterId: string,
  readAfterJpeg: () => Promise<Bytes>,
): AlignmentThunk {
  return async (dispatch, _getState, { services, storage }) => {
    const alignmentId = { jobId: before.stamp.jobId, beforeId: before.id, afterId };
    const entry = await readAlignmentEntry(storage.unlocked, alignmentId);
    if (entry) return entry.alignment;
    const afterJpeg = await readAfterJpeg();
    const beforeJpeg = await dispatch(readPhotoCopy(before.thumbnailFilePath));
    const alignment = await alignPhotos(services.images, beforeJpeg, afterJpeg);
    // An alignment that could not be stored is still shown.
    await dispatch(saveAlignment(alignmentId, alignment)).catch(
      createCleanupErrorHandler(services),
    );
    return alignment;
  };
}

/** Estimates run one at a time, so a second request for a pair finds the result of the first. */
function loadAlignment(
  before: Photo,
  afterId: string,
  readAfterJpeg: () => Promise<Bytes>,
): AlignmentThunk {
  return async (dispatch, _getState, { storage }) => {
    const { alignmentMutex } = storage.unlocked;
    await alignmentMutex.acquire();
    try {
      return await dispatch(readOrEstimateAlignment(before, afterId, readAfterJpeg));
    } finally {
      alignmentMutex.release();
    }
  };
}

/** Resolves null when the stored pair can only be shown as shot. */
export function loadAlignedFraming(
  before: Photo,
  after: Photo,
): AppThunk<Promise<PairFraming | null>> {
  return async (dispatch) => {
    const alignment = await dispatch(
      loadAlignment(before, after.id, () => dispatch(readPhotoCopy(after.thumbnailFilePath))),
    );
    return alignment && frameAlignedPair(alignment);
  };
}

/**
 * Aligns an After photo under review, and stores the result for when it is kept. Resolves null when
 * the photos have too little in common. Rejects when the camera's file has been deleted.
 */
export function alignUnsavedAfter(
  before: Photo,
  { photo, imageUri }: UnsavedPhoto,
): AlignmentThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      loadAlignment(before, photo.id, () =>
        services.images.resizeJpeg(imageUri, REDUCED_COPY_OPTIONS),
      ),
    );
}
