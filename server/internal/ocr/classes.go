package ocr

import "slices"

// restrictClasses returns the recogniser's nodes with an output of only the given classes, in that order.
// The last three nodes are MatMul and Add, whose second inputs have a column for each class, and Softmax.
func restrictClasses(nodes []node, classes []uint64) []node {
	const classesName, weightsName, biasesName = "classes", "classes.weights", "classes.biases"
	start := len(nodes) - 3
	multiply, add, softmax := nodes[start], nodes[start+1], nodes[start+2]
	selection := []node{
		{operator: "Constant", outputs: []string{classesName}, otherFields: encodeTensorAttribute("value", classes)},
		{
			operator: "Gather", inputs: []string{multiply.inputs[1], classesName}, outputs: []string{weightsName},
			otherFields: encodeIntegerAttribute("axis", 1),
		},
		{operator: "Gather", inputs: []string{add.inputs[1], classesName}, outputs: []string{biasesName}},
	}
	multiply.inputs = []string{multiply.inputs[0], weightsName}
	add.inputs = []string{add.inputs[0], biasesName}
	return slices.Concat(nodes[:start], selection, []node{multiply, add, softmax})
}
