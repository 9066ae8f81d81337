import { drawScene, SCENE_SIZE, type SceneName } from '../scenes/drawScene';
import { loadImage } from './canvas';

/** What the camera stand-in points at. Its dimensions are those of the upright image. */
export interface Picture {
  name: string;
  url: string;
  widthPx: number;
  heightPx: number;
  /** Null for a drawn scene. */
  jpegFile: File | null;
}

export function createScenePicture(sceneName: SceneName): Picture {
  const url = `data:image/svg+xml,${encodeURIComponent(drawScene(sceneName))}`;
  return { name: sceneName, url, ...SCENE_SIZE, jpegFile: null };
}

export async function loadJpegPicture(jpegFile: File): Promise<Picture> {
  const url = URL.createObjectURL(jpegFile);
  const { width, height } = await loadImage(url);
  return { name: jpegFile.name, url, widthPx: width, heightPx: height, jpegFile };
}
