package namematch

import (
	"slices"
	"strings"
)

// spelling is one written form of a word.
type spelling struct {
	letters string
	// word is the singular form.
	word string
	// acceptsPlural is true when letters followed by "s" spell the same word.
	acceptsPlural bool
	// letterSet has a bit for each letter.
	letterSet uint32
}

// letterNode is a node of the trie of spellings. Spellings that share a prefix are aligned once.
type letterNode struct {
	letter byte
	// descendantLetters has a bit for the letter of each descendant.
	descendantLetters uint32
	// dropCost is the cost of omitting letter. A prefix has one node for each dropCost of its last letter.
	dropCost float64
	children []letterNode
	// spellings holds every spelling that passes through the node, shortest first.
	spellings []*spelling
}

func (n *letterNode) insertSpelling(entry *spelling) {
	node := n
	for index, letter := range []byte(entry.letters) {
		node.descendantLetters |= computeLetterSet(entry.letters[index:])
		node = node.ensureChild(letter, computeDropCost(entry.letters, index))
		position, _ := slices.BinarySearchFunc(node.spellings, len(entry.letters)+1, func(other *spelling, length int) int {
			return len(other.letters) - length
		})
		node.spellings = slices.Insert(node.spellings, position, entry)
	}
}

func (n *letterNode) ensureChild(letter byte, dropCost float64) *letterNode {
	index := slices.IndexFunc(n.children, func(child letterNode) bool { return child.letter == letter && child.dropCost == dropCost })
	if index < 0 {
		index = len(n.children)
		n.children = append(n.children, letterNode{letter: letter, dropCost: dropCost})
	}
	return &n.children[index]
}

// listSpellingsByInitial returns the spellings that start with initial. n must be the root.
func (n *letterNode) listSpellingsByInitial(initial byte) []*spelling {
	for _, child := range n.children {
		if child.letter == initial {
			return child.spellings
		}
	}
	return nil
}

func computeLetterSet(letters string) uint32 {
	var set uint32
	for _, letter := range []byte(letters) {
		set |= 1 << (letter - 'a')
	}
	return set
}

// computeDropCost returns the cost of omitting word[index]. Vowels and redundant consonants go first.
func computeDropCost(word string, index int) float64 {
	switch letter := word[index]; {
	case index == 0:
		return 0
	case isVowel(letter), letter == word[index-1], strings.HasPrefix(word[index:], "ck"):
		return droppedVowelCost
	default:
		return droppedConsonantCost
	}
}

func isVowel(letter byte) bool {
	return letter == 'a' || letter == 'e' || letter == 'i' || letter == 'o' || letter == 'u'
}
