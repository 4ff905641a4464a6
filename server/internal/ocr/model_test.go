package ocr

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
)

func TestNewEngineRejectsAnAlteredModel(t *testing.T) {
	directory := t.TempDir()
	if err := os.WriteFile(filepath.Join(directory, "ch_PP-OCRv4_det_infer.onnx"), []byte("altered"), 0o600); err != nil {
		t.Fatal(err)
	}

	_, err := NewEngine(Config{RuntimeLibraryPath: "unused", ModelDirectory: directory})

	if err == nil || !strings.Contains(err.Error(), "ch_PP-OCRv4_det_infer.onnx has SHA-256") {
		t.Errorf("error = %v, expected a hash mismatch", err)
	}
}
