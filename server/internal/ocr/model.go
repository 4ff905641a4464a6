package ocr

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	ort "github.com/yalue/onnxruntime_go"
)

// inputName is the name of the image input of both models.
const inputName = "x"

// modelFiles holds the verified contents of the model directory.
type modelFiles struct {
	detector, recognizer, dictionary []byte
}

func readModelFiles(directory string) (modelFiles, error) {
	detector, detectorErr := readVerifiedFile(directory, "ch_PP-OCRv4_det_infer.onnx",
		"30a86f5731181461d08021402766601e4302a9b9b9666be8aff402696339cdff")
	recognizer, recognizerErr := readVerifiedFile(directory, "ch_PP-OCRv4_rec_infer.onnx",
		"06b3e6af6c59a1ba5d53790ed8c2e4b2de389870b6cf5a97f349f3412cb269c0")
	dictionary, dictionaryErr := readVerifiedFile(directory, "ppocr_keys_v1.txt",
		"28b2362ad4ab2dc38769aa72feb535e3a9ddb3fd2a7585a05920e6393b1dc7f7")
	return modelFiles{detector, recognizer, dictionary}, errors.Join(detectorErr, recognizerErr, dictionaryErr)
}

func readVerifiedFile(directory, name, expectedHash string) ([]byte, error) {
	data, err := fs.ReadFile(os.DirFS(directory), name)
	if err != nil {
		return nil, fmt.Errorf("read model file in %s: %w", directory, err)
	}
	digest := sha256.Sum256(data)
	if hash := hex.EncodeToString(digest[:]); hash != expectedHash {
		return nil, fmt.Errorf("model file %s has SHA-256 %s, expected %s", filepath.Join(directory, name), hash, expectedHash)
	}
	return data, nil
}

// registerSharedArena makes both models allocate from one block, of which only the used pages take memory.
// By default each model adds blocks as its inputs grow, and keeps the smaller ones too.
func registerSharedArena() error {
	const arenaBytes, noLimit, defaultValue = 512 << 20, 0, -1
	memoryInfo, err := ort.GetMemoryInfo()
	if err != nil {
		return err
	}
	config, err := ort.NewArenaCfg(noLimit, defaultValue, arenaBytes, defaultValue)
	if err != nil {
		return err
	}
	defer config.Destroy()
	return ort.CreateAndRegisterAllocator(memoryInfo, config)
}

// model is an ONNX session with one image input and one float32 output. It is safe for concurrent use.
type model struct {
	session *ort.DynamicAdvancedSession
}

func newRewrittenModel(onnxData []byte, outputName string, threadCount int, rewrite func([]node) []node) (*model, error) {
	rewritten, err := rewriteGraph(onnxData, outputName, rewrite)
	if err != nil {
		return nil, fmt.Errorf("rewrite model graph: %w", err)
	}
	return newModel(rewritten, outputName, threadCount)
}

func newModel(onnxData []byte, outputName string, threadCount int) (_ *model, err error) {
	options, err := ort.NewSessionOptions()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, options.Destroy()) }()
	err = errors.Join(
		options.SetIntraOpNumThreads(threadCount),
		options.SetInterOpNumThreads(1),
		// Input shapes differ on every run, so a cached allocation plan is never reused.
		options.SetMemPattern(false),
		options.AddSessionConfigEntry("session.use_env_allocators", "1"),
		// Threads spin between the operations of a run, and stop with it so that they leave the cores free.
		options.AddSessionConfigEntry("session.force_spinning_stop", "1"),
	)
	if err != nil {
		return nil, err
	}
	session, err := ort.NewDynamicAdvancedSessionWithONNXData(onnxData, []string{inputName}, []string{outputName}, options)
	if err != nil {
		return nil, err
	}
	return &model{session: session}, nil
}

// run evaluates the model on input and passes the result to readOutput, which must not retain it.
func (m *model) run(input planarImage, readOutput func(values []float32)) (err error) {
	tensor, err := ort.NewTensor(ort.NewShape(1, channelCount, int64(input.height), int64(input.width)), input.values)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, tensor.Destroy()) }()
	outputs := []ort.Value{nil}
	if err := m.session.Run([]ort.Value{tensor}, outputs); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, outputs[0].Destroy()) }()
	output, isFloat32 := outputs[0].(*ort.Tensor[float32])
	if !isFloat32 {
		return fmt.Errorf("model output has type %T, expected a float32 tensor", outputs[0])
	}
	readOutput(output.GetData())
	return nil
}

func (m *model) close() error {
	return m.session.Destroy()
}
