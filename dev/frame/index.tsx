import "../fonts.css"
import "./frame.css"

import { createRoot } from "react-dom/client"
import PreviewFrame from "./PreviewFrame"

createRoot(document.getElementById("root")!).render(<PreviewFrame />)
