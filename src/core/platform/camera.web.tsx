import { useEffect, useRef } from "react";

import { chooseFile } from "./chooseFile.web";
import type { CameraProblem, CodeReader, ViewfinderProps } from "./CodeReader";

const FRAME_MS = 150;
/** Larger pictures are scaled down to this, which bounds the decoder's memory. */
const LONGEST_SIDE = 3000;
const FILL = { width: "100%", height: "100%", objectFit: "cover" } as const;
const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: "denied",
  NotFoundError: "missing",
};

async function codesIn(image: ImageBitmap, zoom = 1): Promise<string[]> {
  const scale = Math.min(
    zoom,
    LONGEST_SIDE / Math.max(image.width, image.height),
  );
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const canvas = new OffscreenCanvas(width, height).getContext("2d")!;
  // The decoder reads transparent pixels as black.
  canvas.fillStyle = "white";
  canvas.fillRect(0, 0, width, height);
  canvas.drawImage(image, 0, 0, width, height);
  const { decodeQr } = await import("./qrDecoder.web");
  return decodeQr(canvas.getImageData(0, 0, width, height));
}

async function readPicture() {
  const file = await chooseFile("image/*");
  if (!file) return null;
  const image = await createImageBitmap(file);
  const codes = await codesIn(image);
  // In a small screenshot a long game has about two pixels to a module, and reads better enlarged.
  return codes.length > 0 ? codes : codesIn(image, 3);
}

function Viewfinder({ running, onRead, onProblem }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const element = video.current;
    if (!running || !element) return;
    let stopped = false;
    async function watch(screen: HTMLVideoElement) {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: "environment", width: { ideal: 1920 } },
      });
      try {
        if (!stopped) screen.srcObject = stream;
        while (!stopped) {
          if (screen.readyState >= screen.HAVE_CURRENT_DATA) {
            const frame = await createImageBitmap(screen);
            const codes = await codesIn(frame);
            frame.close();
            if (!stopped) codes.forEach((text) => onRead(text));
          }
          await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
        }
      } finally {
        stream.getTracks().forEach((track) => track.stop());
      }
    }
    watch(element).catch((error: Error) => {
      if (!stopped) onProblem(PROBLEMS[error.name] ?? "failed");
    });
    return () => {
      stopped = true;
    };
  }, [running, onRead, onProblem]);

  return <video ref={video} style={FILL} autoPlay muted playsInline />;
}

export const createCodeReader = (): CodeReader => ({
  Viewfinder,
  openSettings: null,
  readPicture,
});
