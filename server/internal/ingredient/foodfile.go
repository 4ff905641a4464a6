package ingredient

import (
	"bytes"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/shopspring/decimal"
	"go.yaml.in/yaml/v3"

	"larderly/server/internal/quantity"
)

// maxPerishableDays is the longest shelf life at which a cupboard food counts as perishable.
const maxPerishableDays = 60

// foodFile is one category's YAML file. docs/foods.md describes the format.
type foodFile[Entry any] struct {
	Category string         `yaml:"category"`
	Defaults inheritedFacts `yaml:"defaults"`
	Foods    []Entry        `yaml:"foods"`
}

// inheritedFacts are the fields that a food takes from its parent, or else from the file's defaults.
type inheritedFacts struct {
	Aisle      string    `yaml:"aisle"`
	Icon       string    `yaml:"icon"`
	Location   Location  `yaml:"location"`
	ShelfLife  ShelfLife `yaml:"days"`
	Pack       string    `yaml:"pack"`
	PieceGrams float64   `yaml:"piece"`
	Density    float64   `yaml:"density"`
	NetCarb    float64   `yaml:"carb"`
	IsStaple   bool      `yaml:"staple"`
}

type foodEntry struct {
	Name           string   `yaml:"name"`
	Synonyms       []string `yaml:"synonyms"`
	FormerSynonyms []string `yaml:"formerSynonyms"`
	Parent         string   `yaml:"parent"`
	IsDistinct     bool     `yaml:"distinct"`
	Contains       []string `yaml:"contains"`
	FreeFrom       []string `yaml:"freeFrom"`
	inheritedFacts `yaml:",inline"`
}

// parseFoodFile decodes data twice: strictly, to reject unknown keys, and then entry by entry
// on top of the inherited facts, so that an omitted key keeps its inherited value.
func parseFoodFile(data []byte) ([]*Food, error) {
	var file foodFile[foodEntry]
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	if err := decoder.Decode(&file); err != nil {
		return nil, err
	}
	var nodes foodFile[yaml.Node]
	if err := yaml.Unmarshal(data, &nodes); err != nil {
		return nil, err
	}

	foods := make([]*Food, len(file.Foods))
	indexesByName := map[string]int{}
	for index := range file.Foods {
		entry := &file.Foods[index]
		entry.inheritedFacts = file.Defaults
		var parent *Food
		if entry.Parent != "" {
			parentIndex, ok := indexesByName[entry.Parent]
			if !ok {
				return nil, fmt.Errorf("food %q: parent %q is not defined earlier in the file", entry.Name, entry.Parent)
			}
			parent, entry.inheritedFacts = foods[parentIndex], file.Foods[parentIndex].inheritedFacts
		}
		if err := nodes.Foods[index].Decode(entry); err != nil {
			return nil, err
		}
		food, err := entry.buildFood(file.Category, parent)
		if err != nil {
			return nil, fmt.Errorf("food %q: %w", entry.Name, err)
		}
		foods[index], indexesByName[entry.Name] = food, index
	}
	return foods, nil
}

func (e *foodEntry) buildFood(category string, parent *Food) (*Food, error) {
	if err := e.validateFields(); err != nil {
		return nil, err
	}
	pack, err := quantity.Parse(e.Pack)
	if err != nil {
		return nil, err
	}
	var inheritedComponents []string
	if parent != nil {
		inheritedComponents = parent.ListComponents()
	}
	components, err := resolveComponents(inheritedComponents, e.Contains, e.FreeFrom)
	if err != nil {
		return nil, err
	}
	food := &Food{
		Name:               NormalizeName(e.Name),
		DisplayName:        CapitalizeName(e.Name),
		Synonyms:           e.Synonyms,
		formerSynonyms:     e.FormerSynonyms,
		Parent:             parent,
		IsDistinctVariety:  e.IsDistinct,
		Category:           category,
		Aisle:              e.Aisle,
		Icon:               e.Icon,
		Location:           e.Location,
		ShelfLife:          e.ShelfLife,
		Pack:               pack,
		IsStaple:           e.IsStaple,
		PieceGrams:         decimal.NewFromFloat(e.PieceGrams),
		GramsPerMillilitre: decimal.NewFromFloat(e.Density),
		NetCarbPer100Grams: decimal.NewFromFloat(e.NetCarb),
	}
	food.IsPerishable = e.Location == Fridge || food.GetShelfLifeDays(e.Location) <= maxPerishableDays
	food.setDietaryFacts(components)
	return food, nil
}

func (e *foodEntry) validateFields() error {
	switch {
	case strings.TrimSpace(e.Name) == "" || e.Icon == "":
		return errors.New("name and icon are required")
	case !slices.Contains(Aisles, e.Aisle):
		return fmt.Errorf("unknown aisle %q", e.Aisle)
	case !slices.Contains([]Location{Fridge, Freezer, Cupboard}, e.Location):
		return fmt.Errorf("unknown location %q", e.Location)
	case min(e.ShelfLife.FridgeDays, e.ShelfLife.FreezerDays, e.ShelfLife.CupboardDays) <= 0:
		return errors.New("days.fridge, days.freezer and days.cupboard must be positive")
	case e.IsDistinct && e.Parent == "":
		return errors.New("distinct requires a parent")
	}
	return nil
}
