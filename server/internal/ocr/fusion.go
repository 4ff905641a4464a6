package ocr

import "slices"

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
		if startsWithOperators(pending, scaledHardSwish) {
			fused = append(fused, createHardSwish(pending[0].inputs[0], pending[3].outputs[0])...)
			fused = append(fused, createNormalization(pending[4], pending[5], bias)...)
			pending = pending[len(scaledHardSwish):]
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

// createHardSwish states x * clip(x+3, 0, 6) / 6 as x * HardSigmoid(x).
func createHardSwish(input, output string) []node {
	gate := output + ".gate"
	return []node{
		{operator: "HardSigmoid", inputs: []string{input}, outputs: []string{gate}, otherFields: encodeFloatAttribute("alpha", 1.0/6)},
		{operator: "Mul", inputs: []string{input, gate}, outputs: []string{output}},
	}
}
