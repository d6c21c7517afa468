import { createRequire } from "node:module";

// The module object is a thenable that resolves to itself, so an `import` of it never settles.
export const cv = createRequire(import.meta.url)("@techstark/opencv-js");
await new Promise((resolve) => cv.then(() => resolve()));

/**
 * Calls `operation(source, destination, track)` with `image` as the source matrix, and returns its
 * result. OpenCV objects are not garbage collected: pass any further one through `track`.
 */
export function runOpenCv(image, operation) {
  const objects = [];
  const track = (object) => {
    objects.push(object);
    return object;
  };
  try {
    const source = track(new cv.Mat(image.height, image.width, cv.CV_8UC1));
    source.data.set(image.data);
    return operation(source, track(new cv.Mat()), track);
  } finally {
    objects.forEach((object) => object.delete());
  }
}

/** Like `runOpenCv`, but returns the destination matrix as an image. */
export function filterImage(image, operation) {
  return runOpenCv(image, (source, destination, track) => {
    operation(source, destination, track);
    return { data: destination.data.slice(), width: destination.cols, height: destination.rows };
  });
}
