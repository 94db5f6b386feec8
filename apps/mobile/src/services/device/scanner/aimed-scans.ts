import type { Scan } from "@/domain/barcode/barcode-format";
import type { AimingFrame } from "@/services/scanner";

interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The codes found in one upright camera image, with their centers in that image's pixels. */
export interface DecodedImage {
  size: Size;
  codes: { scan: Scan; center: Point }[];
}

/** The preview covers the view: it is centered, scaled to fill both axes, and cropped. */
function toViewPoint(imagePoint: Point, imageSize: Size, viewSize: Size): Point {
  const scale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  return {
    x: viewSize.width / 2 + (imagePoint.x - imageSize.width / 2) * scale,
    y: viewSize.height / 2 + (imagePoint.y - imageSize.height / 2) * scale,
  };
}

function containsPoint(frame: AimingFrame, { x, y }: Point): boolean {
  return x >= frame.x && x <= frame.x + frame.width && y >= frame.y && y <= frame.y + frame.height;
}

function getDistanceFromCenter(frame: AimingFrame, { x, y }: Point): number {
  return Math.hypot(x - (frame.x + frame.width / 2), y - (frame.y + frame.height / 2));
}

/** Returns the codes whose center is inside `aimingFrame`, the most central one first. */
export function getAimedScans(
  image: DecodedImage,
  viewSize: Size,
  aimingFrame: AimingFrame,
): Scan[] {
  return image.codes
    .map(({ scan, center }) => ({ scan, point: toViewPoint(center, image.size, viewSize) }))
    .filter(({ point }) => containsPoint(aimingFrame, point))
    .map(({ scan, point }) => ({ scan, distance: getDistanceFromCenter(aimingFrame, point) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ scan }) => scan);
}
