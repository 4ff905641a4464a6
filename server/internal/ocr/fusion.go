package ocr

import (
	"slices"
	"strings"
)

// Both models were exported with every backbone block spelt out as scalar operations:
//
//	Conv, Mul, Add (scale and offset), Add, Clip, Mul, Div (hard swish), Mul, Add (scale and offset)
//
// ONNX Runtime cannot fuse these, and converts the memory layout before and after each convolution.
// fuseBlocks states the same arithmetic with operators that it can fuse.
var (
	scaledConvolution = []string{"Conv", "Mul", "Add"}
	scaledHardSwish   = []string{"Add", "Clip", "Mul", "Div", "Mul", "Add"}
)

// fuseBlocks rewrites the backbone blocks. It relies on the order of nodes and inputs in the model files,
// which their hashes fix.
func fuseBlocks(nodes []node) []node {
	var fused, pending []node
	for _, n := range nodes {
		if n.operator == "Constant" {
			fused = append(fused, n)
		} else {
			pending = append(pending, n)
		}
	}
	for len(pending) > 0 {
		if !startsWithOperators(pending, scaledConvolution) {
			fused, pending = append(fused, pending[0]), pending[1:]
			continue
		}
		convolution := pending[0]
		bias := convolution.inputs[2]
		fused = append(append(fused, convolution), createNormalization(pending[1], pending[2], bias)...)
		pending = pending[len(scaledConvolution):]
		if !startsWithOperators(pending, scaledHardSwish) {
			continue
		}
		fused = append(fused, createHardSwish(pending[0].inputs[0], pending[3].outputs[0])...)
		multiply, add := pending[4], pending[5]
		pending = pending[len(scaledHardSwish):]
		if isDepthwise(convolution) && pending[0].operator == "Conv" {
			fused = append(fused, foldIntoPointwise(multiply, add, &pending[0])...)
		} else {
			fused = append(fused, createNormalization(multiply, add, bias)...)
		}
	}
	return fused
}

func startsWithOperators(nodes []node, operators []string) bool {
	return len(nodes) >= len(operators) &&
		slices.EqualFunc(nodes[:len(operators)], operators, func(n node, operator string) bool { return n.operator == operator })
}

// createNormalization states scale*x + offset as a batch normalisation with mean 0 and variance 1.
// perChannel names a constant with one value for each channel; the runtime folds the nodes that use it.
func createNormalization(multiply, add node, perChannel string) []node {
	scale, input, offset, output := multiply.inputs[0], multiply.inputs[1], add.inputs[1], add.outputs[0]
	zeros, ones, scales, offsets := output+".zeros", output+".ones", output+".scales", output+".offsets"
	return []node{
		{operator: "Sub", inputs: []string{perChannel, perChannel}, outputs: []string{zeros}},
		{operator: "Exp", inputs: []string{zeros}, outputs: []string{ones}},
		{operator: "Add", inputs: []string{zeros, scale}, outputs: []string{scales}},
		{operator: "Add", inputs: []string{zeros, offset}, outputs: []string{offsets}},
		{
			operator: "BatchNormalization", inputs: []string{input, scales, offsets, zeros, ones}, outputs: []string{output},
			otherFields: encodeFloatAttribute("epsilon", 0),
		},
	}
}

func isDepthwise(convolution node) bool {
	return strings.HasPrefix(convolution.outputs[0], "depthwise")
}

// foldIntoPointwise makes a 1 x 1 convolution of scale*x + offset read x instead. It returns the nodes that
// compute the convolution's new weights and bias, which the runtime evaluates once.
func foldIntoPointwise(multiply, add node, convolution *node) []node {
	scale, input, offset := multiply.inputs[0], multiply.inputs[1], add.inputs[1]
	weights, bias := convolution.inputs[1], convolution.inputs[2]
	sums, shifts := weights+".sums", weights+".shifts"
	convolution.inputs = []string{input, weights + ".folded", bias + ".folded"}
	return []node{
		{operator: "Mul", inputs: []string{weights, scale}, outputs: []string{convolution.inputs[1]}},
		{
			operator: "ReduceSum", inputs: []string{weights}, outputs: []string{sums},
			otherFields: append(encodeIntegerListAttribute("axes", 1, 2, 3), encodeIntegerAttribute("keepdims", 0)...),
		},
		{operator: "Mul", inputs: []string{sums, offset}, outputs: []string{shifts}},
		{operator: "Add", inputs: []string{bias, shifts}, outputs: []string{convolution.inputs[2]}},
	}
}

// createHardSwish states x * clip(x+3, 0, 6) / 6 as x * HardSigmoid(x).
func createHardSwish(input, output string) []node {
	gate := output + ".gate"
	return []node{
		{operator: "HardSigmoid", inputs: []string{input}, outputs: []string{gate}, otherFields: encodeFloatAttribute("alpha", 1.0/6)},
		{operator: "Mul", inputs: []string{input, gate}, outputs: []string{output}},
	}
}
