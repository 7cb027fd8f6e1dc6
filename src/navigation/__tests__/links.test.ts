import { parseLink } from "../links"

test("a job link parses to its route and parameters", () => {
  expect(parseLink("pilotlight://jobs/job-1?tab=quote")).toEqual({
    name: "JobDetail",
    params: { jobId: "job-1", tab: "quote" },
  })
})

test.each([
  ["another scheme", "https://example.com/jobs/job-1"],
  ["an unknown path", "pilotlight://settings"],
  ["no path", "pilotlight://"],
  ["invalid percent-encoding", "pilotlight://jobs/%E0%A4%A"],
])("a link with %s parses to null", (_description, url) => {
  expect(parseLink(url)).toBeNull()
})
