import type { IconComponent } from "components/Icon/Icon"
import Armchair from "lucide-react-native/icons/armchair"
import Beer from "lucide-react-native/icons/beer"
import Bird from "lucide-react-native/icons/bird"
import BrickWall from "lucide-react-native/icons/brick-wall"
import Bug from "lucide-react-native/icons/bug"
import Cctv from "lucide-react-native/icons/cctv"
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark"
import Coffee from "lucide-react-native/icons/coffee"
import CookingPot from "lucide-react-native/icons/cooking-pot"
import CupSoda from "lucide-react-native/icons/cup-soda"
import DoorClosed from "lucide-react-native/icons/door-closed"
import Droplets from "lucide-react-native/icons/droplets"
import Fan from "lucide-react-native/icons/fan"
import FireExtinguisher from "lucide-react-native/icons/fire-extinguisher"
import Flame from "lucide-react-native/icons/flame"
import Funnel from "lucide-react-native/icons/funnel"
import Gauge from "lucide-react-native/icons/gauge"
import Grid2x2 from "lucide-react-native/icons/grid-2x2"
import Hammer from "lucide-react-native/icons/hammer"
import Heater from "lucide-react-native/icons/heater"
import House from "lucide-react-native/icons/house"
import IceCreamCone from "lucide-react-native/icons/ice-cream-cone"
import LayoutGrid from "lucide-react-native/icons/layout-grid"
import Lightbulb from "lucide-react-native/icons/lightbulb"
import LockKeyhole from "lucide-react-native/icons/lock-keyhole"
import Microwave from "lucide-react-native/icons/microwave"
import Monitor from "lucide-react-native/icons/monitor"
import PaintRoller from "lucide-react-native/icons/paint-roller"
import Phone from "lucide-react-native/icons/phone"
import Pizza from "lucide-react-native/icons/pizza"
import Plug from "lucide-react-native/icons/plug"
import Rat from "lucide-react-native/icons/rat"
import Recycle from "lucide-react-native/icons/recycle"
import Refrigerator from "lucide-react-native/icons/refrigerator"
import Sandwich from "lucide-react-native/icons/sandwich"
import Scale from "lucide-react-native/icons/scale"
import Shirt from "lucide-react-native/icons/shirt"
import Signpost from "lucide-react-native/icons/signpost"
import Siren from "lucide-react-native/icons/siren"
import Snowflake from "lucide-react-native/icons/snowflake"
import Soup from "lucide-react-native/icons/soup"
import Sparkles from "lucide-react-native/icons/sparkles"
import Speaker from "lucide-react-native/icons/speaker"
import SprayCan from "lucide-react-native/icons/spray-can"
import SquareParking from "lucide-react-native/icons/square-parking"
import Store from "lucide-react-native/icons/store"
import Thermometer from "lucide-react-native/icons/thermometer"
import Toilet from "lucide-react-native/icons/toilet"
import Trash from "lucide-react-native/icons/trash"
import Trees from "lucide-react-native/icons/trees"
import Truck from "lucide-react-native/icons/truck"
import Utensils from "lucide-react-native/icons/utensils"
import WashingMachine from "lucide-react-native/icons/washing-machine"
import Wifi from "lucide-react-native/icons/wifi"
import Wind from "lucide-react-native/icons/wind"
import Wine from "lucide-react-native/icons/wine"
import Wrench from "lucide-react-native/icons/wrench"
import Zap from "lucide-react-native/icons/zap"
import type { CategoryGroup } from "services/api/categories"
import type { Tone } from "styles/theme"

/** Keyed by the server's `Category.icon`. */
export const CATEGORY_ICONS: Partial<Record<string, IconComponent>> = {
  beer: Beer,
  bird: Bird,
  bug: Bug,
  camera: Cctv,
  chair: Armchair,
  coffee: Coffee,
  door: DoorClosed,
  droplets: Droplets,
  extinguisher: FireExtinguisher,
  fan: Fan,
  filter: Funnel,
  flame: Flame,
  fridge: Refrigerator,
  gauge: Gauge,
  hammer: Hammer,
  heater: Heater,
  house: House,
  ice_cream: IceCreamCone,
  lightbulb: Lightbulb,
  lock: LockKeyhole,
  monitor: Monitor,
  oven: Microwave,
  paint: PaintRoller,
  parking: SquareParking,
  phone: Phone,
  pizza: Pizza,
  plug: Plug,
  pot: CookingPot,
  question: CircleQuestionMark,
  rat: Rat,
  recycle: Recycle,
  sandwich: Sandwich,
  scale: Scale,
  shirt: Shirt,
  signpost: Signpost,
  siren: Siren,
  snowflake: Snowflake,
  soda: CupSoda,
  soup: Soup,
  sparkles: Sparkles,
  speaker: Speaker,
  spray: SprayCan,
  store: Store,
  thermometer: Thermometer,
  tiles: LayoutGrid,
  toilet: Toilet,
  trash: Trash,
  trees: Trees,
  truck: Truck,
  utensils: Utensils,
  wall: BrickWall,
  washer: WashingMachine,
  wifi: Wifi,
  wind: Wind,
  window: Grid2x2,
  wine: Wine,
  wrench: Wrench,
  zap: Zap,
}

export const GROUP_TILES: Record<
  CategoryGroup,
  { icon: IconComponent; tone: Tone }
> = {
  refrigeration: { icon: Snowflake, tone: "info" },
  cooking: { icon: CookingPot, tone: "warning" },
  kitchen_equipment: { icon: Utensils, tone: "warning" },
  beverage: { icon: Coffee, tone: "warning" },
  plumbing: { icon: Droplets, tone: "info" },
  hvac: { icon: Fan, tone: "success" },
  electrical: { icon: Zap, tone: "warning" },
  hoods_and_grease: { icon: Wind, tone: "warning" },
  fire_and_security: { icon: FireExtinguisher, tone: "warning" },
  cleaning: { icon: Sparkles, tone: "success" },
  building: { icon: Hammer, tone: "neutral" },
  exterior: { icon: Trees, tone: "success" },
  pest_and_waste: { icon: Bug, tone: "warning" },
  technology: { icon: Monitor, tone: "info" },
  other: { icon: Wrench, tone: "neutral" },
}
