package apitest

import (
	"strings"
	"testing"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/app"
	"larderly/server/internal/problem"
)

func TestCreateHouseholdNormalisesTypedValues(t *testing.T) {
	household := startServer(t).createOwner(fields{
		"name": "  Maple   Road ", "currency": "jpy", "customFlags": []string{" Kiwi ", "kiwi"}, "staples": []string{"Onions", "onion"},
	}).household

	requireEqual(t, []string{"Maple Road", "JPY"}, []string{household.Name, household.Currency})
	requireEqual(t, []string{"Kiwi"}, household.CustomFlags)
	requireEqual(t, []string{"onion"}, household.Staples)
}

func TestCreateHouseholdNamesTheInvalidField(t *testing.T) {
	device := startServer(t).signUp()
	for fieldName, value := range map[string]any{
		"name": " ", "currency": "pounds", "timeZone": "London", "customFlags": []string{" "}, "allergens": []string{"kiwi"},
	} {
		detail := device.send("POST", "/households", defaultHousehold.with(fields{fieldName: value})).requireProblem(400, problem.InvalidRequest)
		requireContains(t, detail, fieldName)
	}
}

func TestUserBelongsToOneHousehold(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()

	owner.send("POST", "/households", defaultHousehold).requireProblem(409, problem.AlreadyInHousehold)
	owner.send("POST", "/households/join", fields{"inviteCode": server.createOwner().household.InviteCode}).requireProblem(409, problem.AlreadyInHousehold)
}

func TestJoinAcceptsTheCodeInAnyCaseWithSpaces(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	code := *owner.household.InviteCode

	joined := decodeBody[api.Household](server.signUp().send("POST", "/households/join", fields{"inviteCode": strings.ToLower(code[:4] + " " + code[4:])}))

	requireEqual(t, owner.household.ID, joined.ID)
}

func TestMemberDoesNotSeeTheInviteCode(t *testing.T) {
	member := startServer(t).createOwner().addMember()

	requireEqual(t, nil, member.getState().Household.InviteCode)
}

func TestWrongInviteCodesAreRateLimited(t *testing.T) {
	device := startServer(t, func(config *app.Config, _ *app.Adapters) { config.RateLimits.InviteCode = 1 }).signUp()

	device.send("POST", "/households/join", fields{"inviteCode": "AAAAAAAA"}).requireProblem(404, problem.InvalidInviteCode)
	device.send("POST", "/households/join", fields{"inviteCode": "BBBBBBBB"}).requireProblem(429, problem.RateLimited)
}

func TestInvitationMailHoldsTheCode(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()

	owner.send("POST", "/household/invitations", fields{"email": "Tom@Example.com"}).requireSuccess()

	message := server.waitForMail()
	requireEqual(t, "tom@example.com", message.To)
	requireContains(t, message.Body, *owner.household.InviteCode)
}

func TestProfileChangeReachesOtherMembers(t *testing.T) {
	owner := startServer(t).createOwner()
	member := owner.addMember()
	cursor := member.getState().Cursor

	owner.send("PUT", "/household", defaultHousehold.with(fields{"version": 1, "allergens": []string{"peanut"}})).requireSuccess()

	requireEqual(t, []api.Allergen{"peanut"}, member.getChanges(cursor).Household.Allergens)
}

func TestProfileChangeFromAStaleVersionIsRefused(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.send("PUT", "/household", defaultHousehold.with(fields{"version": 1, "allergens": []string{"peanut"}})).requireSuccess()

	owner.send("PUT", "/household", defaultHousehold.with(fields{"version": 1})).requireProblem(409, problem.VersionConflict)
}

func TestRemovedMemberLosesAccessAndCannotRejoin(t *testing.T) {
	owner := startServer(t).createOwner()
	member := owner.addMember()

	owner.send("DELETE", "/household/members/"+member.user.ID.String(), nil).requireSuccess()

	member.get("/sync").requireProblem(403, problem.NotAMember)
	member.send("POST", "/households/join", fields{"inviteCode": owner.household.InviteCode}).requireProblem(404, problem.InvalidInviteCode)
}

func TestEditQueuedForAFormerHouseholdIsRefused(t *testing.T) {
	owner := startServer(t).createOwner()
	member := owner.addMember()
	member.send("POST", "/household/leave", nil).requireSuccess()
	member.send("POST", "/households", defaultHousehold).requireSuccess()

	member.header.Set("Larderly-Household", owner.household.ID.String())

	member.putRecord("shopping_item", uuid.New(), defaultShoppingItem).requireProblem(403, problem.NotAMember)
}

func TestOwnerCannotLeaveWhileMembersRemain(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.addMember()

	owner.send("POST", "/household/leave", nil).requireProblem(409, problem.OwnerCannotLeave)

	requireEqual(t, 2, len(owner.getState().Household.Members))
}

func TestOwnerCanLeaveAfterTransferringOwnership(t *testing.T) {
	owner := startServer(t).createOwner()
	member := owner.addMember()

	owner.send("PUT", "/household/owner", fields{"userId": member.user.ID}).requireSuccess()
	owner.send("POST", "/household/leave", nil).requireSuccess()

	requireEqual(t, []api.Member{{ID: member.user.ID, DisplayName: "Priya", Role: api.RoleOwner}}, member.getState().Household.Members)
}
