package namematch

import (
	"bytes"
	"embed"
	"fmt"
	"io/fs"

	"go.yaml.in/yaml/v3"
)

//go:embed vocabulary/*.yaml
var vocabularyFiles embed.FS

// vocabulary is the union of the files in vocabulary/, whose comments define each key.
type vocabulary struct {
	Descriptors []string `yaml:"descriptors"`
	Qualifiers  []string `yaml:"qualifiers"`
	Connectors  []string `yaml:"connectors"`
	Modifiers   []string `yaml:"modifiers"`
	Stores      []string `yaml:"stores"`
	Makers      []string `yaml:"makers"`

	// Aliases, Hints and Codes are keyed by food name.
	Aliases map[string][]string `yaml:"aliases"`
	Hints   map[string][]string `yaml:"hints"`
	Codes   map[string][]string `yaml:"codes"`

	Ranges []brandGroup `yaml:"ranges"`

	// Abbreviations is keyed by the full word.
	Abbreviations map[string][]string `yaml:"abbreviations"`

	// Numerals is keyed by the name with digits.
	Numerals map[string]string `yaml:"numerals"`

	// NonFoods and NonFoodBrands are keyed by a heading.
	NonFoods      map[string][]string `yaml:"nonFoods"`
	NonFoodBrands map[string][]string `yaml:"nonFoodBrands"`
	NonFoodHints  []string            `yaml:"nonFoodHints"`

	Ranks             map[int][]string `yaml:"ranks"`
	SweetCategories   []string         `yaml:"sweetCategories"`
	SavouryCategories []string         `yaml:"savouryCategories"`
	Flavours          []string         `yaml:"flavours"`
	CommonFoods       []string         `yaml:"commonFoods"`
	CommonBrands      []string         `yaml:"commonBrands"`
	AmbiguousNames    []string         `yaml:"ambiguousNames"`
	RareHeadings      []string         `yaml:"rareHeadings"`
	DistinctPlurals   []string         `yaml:"distinctPlurals"`
}

// brandGroup lists brands that sell the same foods.
type brandGroup struct {
	Brands []string `yaml:"brands"`
	// Main is the food that a brand alone stands for. It is empty when no food predominates.
	Main string `yaml:"main"`
	// Sells holds the names of further foods and categories.
	Sells []string `yaml:"sells"`
}

func loadVocabulary() (*vocabulary, error) {
	paths, err := fs.Glob(vocabularyFiles, "vocabulary/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("list vocabulary files: %w", err)
	}
	var result vocabulary
	for _, path := range paths {
		data, err := vocabularyFiles.ReadFile(path)
		if err != nil {
			return nil, fmt.Errorf("read %s: %w", path, err)
		}
		decoder := yaml.NewDecoder(bytes.NewReader(data))
		decoder.KnownFields(true)
		if err := decoder.Decode(&result); err != nil {
			return nil, fmt.Errorf("decode %s: %w", path, err)
		}
	}
	return &result, nil
}
