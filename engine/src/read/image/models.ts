import { fetchModel, type ModelSettings, type ModelSpec, ModelUnavailable } from '../../model/hub.ts';
import { copyForCheckout } from './checkout-copy.ts';

export const DETECTOR: ModelSpec = {
  repo: 'PaddlePaddle/PP-OCRv6_small_det_onnx',
  revision: '28fe5895c24fd108c19eb3e8479f4ab385fbfc62',
  files: [
    { name: 'inference.onnx', sha256: 'd73e0058b7a8086bbd57f3d10b8bcd4ff95363f67e06e2762b5e814fe9c9410e' },
  ],
};

export const RECOGNISER: ModelSpec = {
  repo: 'PaddlePaddle/PP-OCRv6_small_rec_onnx',
  revision: 'b8f84f0b80c529de40b4fbb3544b84fa7233a513',
  files: [
    { name: 'inference.onnx', sha256: '5435fd747c9e0efe15a96d0b378d5bd157e9492ed8fd80edf08f30d02fa24634' },
    { name: 'inference.yml', sha256: 'ab078671bb49f06228eadccd34f1bb501e157f7a047095ffb943ba81512c77d1' },
  ],
};

const OCR_MODELS = [DETECTOR, RECOGNISER];

/** Makes sure that the pinned files are in MODELS_DIR. Once they are, the hub is not asked again. */
export async function prepareOcrModels(settings: ModelSettings): Promise<void> {
  const fetchAll = async () => {
    for (const spec of OCR_MODELS) await fetchModel(spec, settings);
  };
  try {
    await fetchAll();
  } catch (error) {
    if (!(error instanceof ModelUnavailable) || !(await copyForCheckout(OCR_MODELS, settings))) throw error;
    await fetchAll();
  }
}
