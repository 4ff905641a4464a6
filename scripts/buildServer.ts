// Writes the release binary, the ONNX Runtime library and the OCR models to build/server.
import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { getOcrEnvironment } from './ocrEnvironment';

const MODEL_FILE_NAMES = [
  'ch_PP-OCRv4_det_infer.onnx',
  'ch_PP-OCRv4_rec_infer.onnx',
  'ppocr_keys_v1.txt',
];

const outputDirectory = path.resolve(__dirname, '../build/server');
const binaryPath = path.join(outputDirectory, 'larderly-server');
const source = getOcrEnvironment();
const copied = {
  OCR_RUNTIME_LIBRARY: path.join(
    outputDirectory,
    path.basename(source.OCR_RUNTIME_LIBRARY),
  ),
  OCR_MODEL_DIRECTORY: path.join(outputDirectory, 'models'),
};

rmSync(outputDirectory, { recursive: true, force: true });
execFileSync('go', ['build', '-o', binaryPath, './cmd/server'], {
  cwd: path.resolve(__dirname, '../server'),
  stdio: 'inherit',
});
cpSync(source.OCR_RUNTIME_LIBRARY, copied.OCR_RUNTIME_LIBRARY, {
  dereference: true,
});
for (const fileName of MODEL_FILE_NAMES) {
  cpSync(
    path.join(source.OCR_MODEL_DIRECTORY, fileName),
    path.join(copied.OCR_MODEL_DIRECTORY, fileName),
  );
}
execFileSync(binaryPath, ['-check-ocr'], { env: copied, stdio: 'inherit' });
console.log(`The server is in ${outputDirectory}`);
