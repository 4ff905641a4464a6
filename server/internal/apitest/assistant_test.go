package apitest

import (
	"slices"
	"strings"
	"testing"

	"larderly/server/internal/api"
	"larderly/server/internal/app"
	"larderly/server/internal/problem"
)

func (c *client) ask(text string, overrides ...fields) api.AssistantReply {
	c.t.Helper()
	return decodeBody[api.AssistantReply](c.send("POST", "/assistant", fields{"text": text}.with(overrides...)))
}

func (c *client) followUp(previous api.AssistantReply, text string) api.AssistantReply {
	c.t.Helper()
	return c.ask(text, fields{"previousParams": previous.Params})
}

func (c *client) listChatMessages() []api.ChatMessage {
	c.t.Helper()
	return decodeBody[api.ChatHistory](c.get("/assistant/messages")).Messages
}

// requireEveryCard also fails when reply has no card.
func (c *client) requireEveryCard(reply api.AssistantReply, isExpected func(api.Recipe) bool) {
	c.t.Helper()
	if len(reply.RecipeIds) == 0 {
		c.t.Fatalf("expected at least one card, got the reply %q", reply.Reply)
	}
	for _, id := range reply.RecipeIds {
		if !isExpected(decodeBody[api.Recipe](c.get("/recipes/" + id))) {
			c.t.Fatalf("unexpected card %q for the parameters %+v", id, reply.Params)
		}
	}
}

func lacksAllergens(allergens ...api.Allergen) func(api.Recipe) bool {
	return func(recipe api.Recipe) bool {
		return !slices.ContainsFunc(recipe.Allergens, func(allergen api.Allergen) bool { return slices.Contains(allergens, allergen) })
	}
}

func lacksIngredientWords(words ...string) func(api.Recipe) bool {
	return func(recipe api.Recipe) bool {
		return !slices.ContainsFunc(recipe.Ingredients, func(used api.RecipeIngredient) bool {
			return slices.ContainsFunc(words, func(word string) bool { return strings.Contains(used.CanonicalName, word) })
		})
	}
}

func TestAssistantMeetsTheMoodAndTheTimeLimitWithoutConflicts(t *testing.T) {
	owner := startServer(t).createOwner(fields{"allergens": []string{"peanut", "shellfish"}})

	reply := owner.ask("something spicy in 15 minutes")

	requireEqual(t, 3, len(reply.Reasons))
	owner.requireEveryCard(reply, func(recipe api.Recipe) bool {
		return recipe.ReadyMinutes <= 15 && slices.Contains(recipe.Tags, api.RecipeTagSpicy) && len(recipe.Conflicts) == 0
	})
}

func TestAssistantReturnsANamedDishFirst(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.stockFoods("Mushrooms", "Onions", "Tomatoes")

	for text, expectedID := range map[string]string{
		"how do I make moussaka": "moussaka",
		"french toast":           "french-toast",
		"chicken satay please":   "chicken-satay",
		"shrimp linguine recipe": "prawn-linguine",
	} {
		requireEqual(t, expectedID, owner.ask(text).RecipeIds[0])
	}
}

func TestAssistantSaysThatItLacksADishAndOffersItsKind(t *testing.T) {
	owner := startServer(t).createOwner()

	reply := owner.ask("a recipe for black forest cheesecake")

	requireContains(t, reply.Reply, "I don’t have a recipe for “black forest cheesecake”")
	owner.requireEveryCard(reply, func(recipe api.Recipe) bool { return recipe.Course == "dessert" })
}

func TestAssistantNamesAConflictWithTheProfileAndOffersAlternatives(t *testing.T) {
	owner := startServer(t).createOwner(fields{"allergens": []string{"peanut"}})

	dishReply, foodReply := owner.ask("chicken satay"), owner.ask("something with peanut butter")

	requireContains(t, dishReply.Reply, "contains peanut, so it doesn’t suit your household")
	requireContains(t, foodReply.Reply, "Your household avoids peanut")
	owner.requireEveryCard(dishReply, lacksAllergens("peanut"))
	owner.requireEveryCard(foodReply, lacksAllergens("peanut"))
}

func TestRequestRestrictionsAddToTheStoredOnes(t *testing.T) {
	owner := startServer(t).createOwner(fields{"allergens": []string{"egg"}})

	reply := owner.ask("an omelette with cheese", fields{"restrictions": fields{"allergens": []string{"milk"}}})

	owner.requireEveryCard(reply, lacksAllergens("egg", "milk"))
}

func TestAllergyInAMessageAppliesToLaterTopics(t *testing.T) {
	owner := startServer(t).createOwner()

	reply := owner.followUp(owner.ask("I'm allergic to nuts"), "chicken satay")

	owner.requireEveryCard(reply, lacksAllergens("peanut", "tree_nut"))
}

func TestExclusionCoversGroupsVarietiesAndCompoundNames(t *testing.T) {
	owner := startServer(t).createOwner()

	owner.requireEveryCard(owner.ask("gluten free Italian"), lacksAllergens("wheat"))
	owner.requireEveryCard(owner.ask("French, no dairy"), lacksAllergens("milk"))
	owner.requireEveryCard(owner.ask("Greek salad without cheese"), lacksIngredientWords("feta", "cheese"))
	owner.requireEveryCard(owner.ask("Korean, no onions"), lacksIngredientWords("onion"))
}

func TestRequestForAFoodGroupFindsItsMembers(t *testing.T) {
	owner := startServer(t).createOwner()

	owner.requireEveryCard(owner.ask("something with seafood"), func(recipe api.Recipe) bool { return !lacksAllergens("fish", "shellfish")(recipe) })
}

func TestAssistantNamesTheConstraintThatItRelaxed(t *testing.T) {
	owner := startServer(t).createOwner()

	reply := owner.ask("a spicy dessert")

	requireContains(t, reply.Reply, "fits the rest and is spicy")
	owner.requireEveryCard(reply, func(recipe api.Recipe) bool { return recipe.Course == "dessert" })
}

func TestAssistantNeverRelaxesATimeLimit(t *testing.T) {
	reply := startServer(t).createOwner().ask("dinner in 2 minutes")

	requireEqual(t, []string{}, reply.RecipeIds)
	requireContains(t, reply.Reply, "nothing that’s ready in 2 minutes")
}

func TestAssistantPrefersExpiringFoodAndSaysWhenItIsDue(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.addPantryItem(fields{"name": "Spinach", "quantity": 200, "unit": "g", "expiryDate": today.AddDays(1)})

	reply := owner.ask("what's about to go off? 30 minutes tops")

	requireContains(t, reply.Reasons[0], "minutes, and uses the spinach that’s due tomorrow")
	owner.requireEveryCard(reply, func(recipe api.Recipe) bool { return len(recipe.ExpiringFoods) == 1 })
}

func TestPantryNamesAddToTheStock(t *testing.T) {
	owner := startServer(t).createOwner(cupboardStaples)
	owner.stockFoods("Eggs")

	reply := owner.ask("cheese omelette", fields{"pantryNames": []string{"Cheddar"}})

	requireEqual(t, "You have every ingredient.", reply.Reasons[0])
}

func TestAssistantVariesTheCuisinesOfAnOpenRequest(t *testing.T) {
	cards := startServer(t).createOwner().ask("something with chicken").Messages[1].Recipes

	cuisines := mapValues(cards, func(card api.RecipeSummary) api.Cuisine { return card.Cuisine })
	requireEqual(t, 3, len(slices.Compact(slices.Sorted(slices.Values(cuisines)))))
}

func TestSomethingElseRepeatsNoRecipe(t *testing.T) {
	owner := startServer(t).createOwner()
	first := owner.ask("Italian")
	second := owner.followUp(first, "something else")

	third := owner.followUp(second, "any others?")

	shownIDs := slices.Concat(first.RecipeIds, second.RecipeIds)
	owner.requireEveryCard(third, func(recipe api.Recipe) bool {
		return recipe.Cuisine == "italian" && !slices.Contains(shownIDs, recipe.ID)
	})
}

func TestQuickerOffersRecipesBelowTheShownTime(t *testing.T) {
	owner := startServer(t).createOwner()
	first := owner.ask("moussaka")

	reply := owner.followUp(first, "quicker")

	owner.requireEveryCard(reply, func(recipe api.Recipe) bool { return recipe.ReadyMinutes < first.Messages[1].Recipes[0].ReadyMinutes })
}

func TestOffTopicMessageGetsARedirectAndNoCards(t *testing.T) {
	reply := startServer(t).createOwner().ask("what's the capital of France?")

	requireEqual(t, []string{}, reply.RecipeIds)
	requireContains(t, reply.Reply, "something to cook")
}

func TestAssistantRefusesInputPastALimitAndNamesIt(t *testing.T) {
	owner := startServer(t).createOwner()
	for expectedDetail, body := range map[string]fields{
		"1":        {"text": ""},
		"1 to 500": {"text": " \n "},
		"500":      {"text": strings.Repeat("a", 501)},
		"150":      {"text": "soup", "pantryNames": slices.Repeat([]string{"egg"}, 151)},
	} {
		requireContains(t, owner.send("POST", "/assistant", body).requireProblem(400, problem.InvalidRequest), expectedDetail)
	}
	requireEqual(t, 0, len(owner.listChatMessages()))
}

func TestAssistantIsRateLimited(t *testing.T) {
	owner := startServer(t, func(config *app.Config, _ *app.Adapters) { config.RateLimits.Assistant = 1 }).createOwner()
	owner.ask("soup")

	owner.send("POST", "/assistant", fields{"text": "salad"}).requireProblem(429, problem.RateLimited)
}

func TestEachMemberHasAndClearsTheirOwnHistory(t *testing.T) {
	owner := startServer(t).createOwner()
	member := owner.addMember()
	owner.ask("soup")
	reply := member.ask("salad")

	owner.send("DELETE", "/assistant/messages", nil).requireSuccess()

	requireEqual(t, 0, len(owner.listChatMessages()))
	requireEqual(t, reply.Messages, member.listChatMessages())
}

func TestHistoryMarksOldCardsFromTheCurrentProfile(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.ask("chicken satay")
	owner.household.Allergens = []api.Allergen{"peanut"}
	owner.send("PUT", "/household", owner.household).requireSuccess()

	card := owner.listChatMessages()[1].Recipes[0]

	requireEqual(t, []api.Conflict{{Kind: "allergen", Value: "peanut"}}, card.Conflicts)
}
