import { buildChatRows } from "../chatRows"

test("a long run of events after a message keeps its newest four", () => {
  const rows = buildChatRows({
    messages: [
      { authorId: "leo", clientId: "1", sentAt: "2027-01-08T10:00:00Z" },
    ],
    events: [6, 5, 4, 3, 2, 1].map((minute) => ({
      id: `event${minute}`,
      at: `2027-01-08T10:0${minute}:00Z`,
    })),
    hasOlderMessages: false,
    queuedMessages: [],
    userId: "maya",
  })

  expect(rows.map((row) => row.key)).toEqual([
    "leo.1",
    "event3",
    "event4",
    "event5",
    "event6",
  ])
})
