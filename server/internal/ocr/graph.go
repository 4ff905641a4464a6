package ocr

import (
	"math"

	"google.golang.org/protobuf/encoding/protowire"
)

// Field numbers from onnx.proto, named after the message and the field.
const (
	modelGraphField       protowire.Number = 7
	graphNodeField        protowire.Number = 1
	graphInputField       protowire.Number = 11
	graphOutputField      protowire.Number = 12
	nodeInputField        protowire.Number = 1
	nodeOutputField       protowire.Number = 2
	nodeOperatorField     protowire.Number = 4
	nodeAttributeField    protowire.Number = 5
	attributeNameField    protowire.Number = 1
	attributeFloatField   protowire.Number = 2
	attributeIntegerField protowire.Number = 3
	attributeTensorField  protowire.Number = 5
	attributeListField    protowire.Number = 8
	attributeTypeField    protowire.Number = 20
	tensorDimensionField  protowire.Number = 1
	tensorElementField    protowire.Number = 2
	tensorInt64Field      protowire.Number = 7
	valueNameField        protowire.Number = 1
	valueTypeField        protowire.Number = 2
	typeTensorField       protowire.Number = 1
	typeElementField      protowire.Number = 1
)

// Enumeration values from onnx.proto.
const (
	floatAttributeType       = 1
	integerAttributeType     = 2
	tensorAttributeType      = 4
	integerListAttributeType = 7
	floatElementType         = 1
	int64ElementType         = 7
)

// node is one operation of an ONNX graph.
type node struct {
	operator        string
	inputs, outputs []string
	// otherFields holds the node's remaining fields, such as its attributes, still encoded.
	otherFields []byte
}

// rewriteGraph returns the ONNX model onnxData with the nodes of its graph replaced by rewrite's result.
// The input and the output lose their declared shapes, which fix the recogniser's rows and classes.
func rewriteGraph(onnxData []byte, outputName string, rewrite func([]node) []node) ([]byte, error) {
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
		if graph, err = redeclareTensor(graph, graphInputField, inputName); err != nil {
			return nil, err
		}
		if graph, err = redeclareTensor(graph, graphOutputField, outputName); err != nil {
			return nil, err
		}
		model = appendField(model, modelGraphField, string(graph))
	}
	return model, nil
}

// redeclareTensor replaces the inputs or the outputs of graph with one float32 tensor of any shape.
func redeclareTensor(graph []byte, field protowire.Number, name string) ([]byte, error) {
	_, graph, err := extractField(graph, field)
	valueType := appendField(nil, typeTensorField, string(appendIntegers(nil, typeElementField, floatElementType)))
	value := appendField(appendField(nil, valueNameField, name), valueTypeField, string(valueType))
	return appendField(graph, field, string(value)), err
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

// encodeAttribute returns a node field that sets the attribute name to the encoded value.
func encodeAttribute(name string, attributeType uint64, value []byte) []byte {
	attribute := appendIntegers(appendField(value, attributeNameField, name), attributeTypeField, attributeType)
	return appendField(nil, nodeAttributeField, string(attribute))
}

func encodeFloatAttribute(name string, value float32) []byte {
	tag := protowire.AppendTag(nil, attributeFloatField, protowire.Fixed32Type)
	return encodeAttribute(name, floatAttributeType, protowire.AppendFixed32(tag, math.Float32bits(value)))
}

func encodeIntegerAttribute(name string, value uint64) []byte {
	return encodeAttribute(name, integerAttributeType, appendIntegers(nil, attributeIntegerField, value))
}

func encodeIntegerListAttribute(name string, values ...uint64) []byte {
	return encodeAttribute(name, integerListAttributeType, appendIntegers(nil, attributeListField, values...))
}

func encodeTensorAttribute(name string, values []uint64) []byte {
	tensor := appendIntegers(nil, tensorDimensionField, uint64(len(values)))
	tensor = appendIntegers(tensor, tensorElementField, int64ElementType)
	tensor = appendIntegers(tensor, tensorInt64Field, values...)
	return encodeAttribute(name, tensorAttributeType, appendField(nil, attributeTensorField, string(tensor)))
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

func appendIntegers(message []byte, number protowire.Number, values ...uint64) []byte {
	for _, value := range values {
		message = protowire.AppendVarint(protowire.AppendTag(message, number, protowire.VarintType), value)
	}
	return message
}
