package ocr

import (
	"math"

	"google.golang.org/protobuf/encoding/protowire"
)

// Field numbers and enumeration values from onnx.proto.
const (
	modelGraphField     protowire.Number = 7
	graphNodeField      protowire.Number = 1
	graphInputField     protowire.Number = 11
	valueNameField      protowire.Number = 1
	valueTypeField      protowire.Number = 2
	typeTensorField     protowire.Number = 1
	tensorElementField  protowire.Number = 1
	nodeInputField      protowire.Number = 1
	nodeOutputField     protowire.Number = 2
	nodeOperatorField   protowire.Number = 4
	nodeAttributeField  protowire.Number = 5
	attributeNameField  protowire.Number = 1
	attributeFloatField protowire.Number = 2
	attributeTypeField  protowire.Number = 20
	floatAttributeType                   = 1
	floatElementType                     = 1
)

// node is one operation of an ONNX graph.
type node struct {
	operator        string
	inputs, outputs []string
	// otherFields holds the node's remaining fields, such as its attributes, still encoded.
	otherFields []byte
}

// rewriteNodes returns the ONNX model onnxData with the nodes of its graph replaced by rewrite's result.
// The graph's input is declared again without a shape, since the recogniser's is fixed at 48 rows.
func rewriteNodes(onnxData []byte, rewrite func([]node) []node) ([]byte, error) {
	graphs, model, err := extractField(onnxData, modelGraphField)
	if err != nil {
		return nil, err
	}
	for _, encodedGraph := range graphs {
		encodedNodes, graph, err := extractField([]byte(encodedGraph), graphNodeField)
		if err != nil {
			return nil, err
		}
		nodes := make([]node, len(encodedNodes))
		for index, encoded := range encodedNodes {
			if nodes[index], err = decodeNode([]byte(encoded)); err != nil {
				return nil, err
			}
		}
		for _, rewritten := range rewrite(nodes) {
			graph = appendField(graph, graphNodeField, string(rewritten.encode()))
		}
		if _, graph, err = extractField(graph, graphInputField); err != nil {
			return nil, err
		}
		graph = appendField(graph, graphInputField, encodeFloatTensorInput(inputName))
		model = appendField(model, modelGraphField, string(graph))
	}
	return model, nil
}

func decodeNode(encoded []byte) (decoded node, err error) {
	if decoded.inputs, encoded, err = extractField(encoded, nodeInputField); err != nil {
		return node{}, err
	}
	if decoded.outputs, encoded, err = extractField(encoded, nodeOutputField); err != nil {
		return node{}, err
	}
	operators, otherFields, err := extractField(encoded, nodeOperatorField)
	for _, operator := range operators {
		decoded.operator = operator
	}
	decoded.otherFields = otherFields
	return decoded, err
}

func (n node) encode() []byte {
	encoded := appendField(nil, nodeInputField, n.inputs...)
	encoded = appendField(encoded, nodeOutputField, n.outputs...)
	encoded = appendField(encoded, nodeOperatorField, n.operator)
	return append(encoded, n.otherFields...)
}

// encodeFloatAttribute returns a node field that sets the attribute name to value.
func encodeFloatAttribute(name string, value float32) []byte {
	attribute := appendField(nil, attributeNameField, name)
	attribute = protowire.AppendFixed32(protowire.AppendTag(attribute, attributeFloatField, protowire.Fixed32Type), math.Float32bits(value))
	attribute = protowire.AppendVarint(protowire.AppendTag(attribute, attributeTypeField, protowire.VarintType), floatAttributeType)
	return appendField(nil, nodeAttributeField, string(attribute))
}

// encodeFloatTensorInput returns the declaration of a float32 tensor of any shape.
func encodeFloatTensorInput(name string) string {
	tensorType := protowire.AppendVarint(protowire.AppendTag(nil, tensorElementField, protowire.VarintType), floatElementType)
	valueType := appendField(nil, typeTensorField, string(tensorType))
	return string(appendField(appendField(nil, valueNameField, name), valueTypeField, string(valueType)))
}

// extractField splits a protobuf message into the values of one length-delimited field and the rest.
func extractField(message []byte, number protowire.Number) (values []string, rest []byte, err error) {
	for len(message) > 0 {
		fieldNumber, wireType, fieldLength := protowire.ConsumeField(message)
		if fieldLength < 0 {
			return nil, nil, protowire.ParseError(fieldLength)
		}
		if fieldNumber == number && wireType == protowire.BytesType {
			value, _ := protowire.ConsumeString(message[protowire.SizeTag(number):])
			values = append(values, value)
		} else {
			rest = append(rest, message[:fieldLength]...)
		}
		message = message[fieldLength:]
	}
	return values, rest, nil
}

func appendField(message []byte, number protowire.Number, values ...string) []byte {
	for _, value := range values {
		message = protowire.AppendString(protowire.AppendTag(message, number, protowire.BytesType), value)
	}
	return message
}
