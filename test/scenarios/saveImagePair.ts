import { isPairComplete, listPhotoPairs } from '../../src/domain/photo/photoPair';
import { createImagingServices } from '../fakes/createImagingServices';
import { createScenePhoto, type SceneOptions } from '../images/scenePhotos';
import { type PhotoOptions, saveFirstJob } from './JobScenario';

/** Stores a job with one pair of real JPEGs, on services that can draw them. */
export async function saveImagePair(beforeOptions: PhotoOptions, afterOptions: PhotoOptions) {
  const services = createImagingServices();
  const job = await saveFirstJob(services);
  const before = await job.addPhoto({ ...beforeOptions, kind: 'before', pairId: 'pair' });
  const after = await job.addPhoto({ ...afterOptions, kind: 'after', pairId: 'pair' });
  const pair = listPhotoPairs([before, after]).find(isPairComplete);
  if (!pair) throw new Error(`Job ${job.id} has no complete photo pair`);
  return { services, job, pair, pairUrl: `/jobs/${job.id}/pairs/pair` as const };
}

/** `saveImagePair` with one scene, whose After photo differs by `afterOptions`. */
export async function saveScenePair(afterOptions: SceneOptions) {
  return saveImagePair(
    { image: await createScenePhoto() },
    { image: await createScenePhoto(afterOptions) },
  );
}
