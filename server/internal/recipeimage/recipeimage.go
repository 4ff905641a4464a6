// Package recipeimage embeds the recipe illustrations that tools/dish-art renders.
package recipeimage

import (
	"embed"
	"fmt"
	"io/fs"
)

//go:embed images/*.jpg
var embeddedFiles embed.FS

// Files holds one 800 x 600 JPEG per recipe, named "<recipe id>.jpg".
var Files = mustOpenDirectory(embeddedFiles, "images")

func mustOpenDirectory(parent fs.FS, name string) fs.FS {
	directory, err := fs.Sub(parent, name)
	if err != nil {
		panic(fmt.Sprintf("recipeimage: open directory %q: %v", name, err))
	}
	return directory
}
