import { parseLink } from "../links"

test("a job link parses to its route and parameters", () => {
  expect(parseLink("pilotlight://jobs/job-1?tab=quote")).toEqual({
    name: "JobDetail",
    params: { jobId: "job-1", tab: "quote" },
  })
})

test.each([
  "pilotlight://equipment/1/request",
  "https://api.example.com/open/equipment/1/request",
])("the label %s parses to its request", (url) => {
  expect(parseLink(url)).toEqual({
    name: "RequestService",
    params: { equipmentId: "1" },
  })
})

test("an invite's parameters are read from the fragment", () => {
  const url =
    "https://api.example.com/open/invite#code=7KQ2M&email=a%2Bb%40c.de"

  expect(parseLink(url).params).toEqual({ code: "7KQ2M", email: "a+b@c.de" })
})

test.each([
  ["a web path outside /open/", "https://example.com/jobs/job-1"],
  ["an unknown path", "pilotlight://settings"],
  ["no path", "pilotlight://"],
  ["invalid percent-encoding", "pilotlight://jobs/%E0%A4%A"],
])("a link with %s parses to null", (_description, url) => {
  expect(parseLink(url)).toBeNull()
})
