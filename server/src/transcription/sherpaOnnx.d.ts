/** The parts of sherpa-onnx-node that Hayloft uses. The package has no type declarations. */
declare module 'sherpa-onnx-node' {
  interface OfflineStream {
    acceptWaveform(waveform: { samples: Float32Array; sampleRate: number }): void;
  }

  interface OfflineRecognizer {
    createStream(): OfflineStream;
    decodeAsync(stream: OfflineStream): Promise<{ text: string }>;
  }

  interface Vad {
    acceptWaveform(samples: Float32Array): void;
    isDetected(): boolean;
    clear(): void;
  }

  const sherpaOnnx: {
    OfflineRecognizer: new (config: { modelConfig: object }) => OfflineRecognizer;
    Vad: new (config: object, bufferSizeInSeconds: number) => Vad;
  };
  export default sherpaOnnx;
}
