package queryparser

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
	Cuisines map[string][]string `yaml:"cuisines"`
	Regions  []*region           `yaml:"regions"`

	Foods           map[string][]string `yaml:"foods"`
	Allergens       map[string][]string `yaml:"allergens"`
	FoodFamilies    map[string][]string `yaml:"foodFamilies"`
	Exclusions      map[string][]string `yaml:"exclusions"`
	DishCategories  []string            `yaml:"dishCategories"`
	DrinkCategories []string            `yaml:"drinkCategories"`
	AmbiguousFoods  []string            `yaml:"ambiguousFoods"`
	DishModifiers   []string            `yaml:"dishModifiers"`
	DishSpellings   map[string][]string `yaml:"dishSpellings"`
	Dishes          []string            `yaml:"dishes"`

	Tags            map[string][]string `yaml:"tags"`
	ComparativeTags map[string][]string `yaml:"comparativeTags"`
	NegatedTags     map[string]string   `yaml:"negatedTags"`
	AmbiguousTags   []string            `yaml:"ambiguousTags"`
	Durations       map[int][]string    `yaml:"durations"`
	Numbers         map[string]int      `yaml:"numbers"`
	TimeUnits       map[string]int      `yaml:"timeUnits"`

	Roles         map[role][]string `yaml:"roles"`
	Fillers       []string          `yaml:"fillers"`
	OrdinaryWords []string          `yaml:"ordinaryWords"`
}

type region struct {
	Names         []string `yaml:"names"`
	Cuisines      []string `yaml:"cuisines"`
	IsApproximate bool     `yaml:"isApproximate"`
}

func loadVocabulary() (*vocabulary, error) {
	paths, err := fs.Glob(vocabularyFiles, "vocabulary/*.yaml")
	if err != nil {
		return nil, err
	}
	merged := &vocabulary{}
	for _, path := range paths {
		if err := merged.addFile(path); err != nil {
			return nil, fmt.Errorf("queryparser: %s: %w", path, err)
		}
	}
	return merged, nil
}

func (v *vocabulary) addFile(path string) error {
	data, err := vocabularyFiles.ReadFile(path)
	if err != nil {
		return err
	}
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	return decoder.Decode(v)
}
