import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { Fragment, useRef, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import OptionRow from "components/OptionRow/OptionRow"
import { fetchNextPage } from "components/PagedList/fetchNextPage"
import QueryFallback, {
  type QueryState,
} from "components/QueryFallback/QueryFallback"
import SearchField from "components/SearchField/SearchField"
import SheetFrame, {
  type SheetFrameProps,
  type SheetVisibilityProps,
} from "components/SheetFrame/SheetFrame"
import TextButton from "components/TextButton/TextButton"
import type { PagedQuery } from "services/api/pagination"
import { filterByWords, MAX_ITEMS_WITHOUT_SEARCH } from "utils/wordSearch"
import styles from "./styles"
import { useFrozenValue } from "./useFrozenValue"

export type PickerOption<Value> = {
  value: Value
  label: string
  subtitle?: string
  warning?: string
  /** Extra text that the search matches. */
  keywords?: string
  leading?: ReactNode
}

type FrameProps = SheetVisibilityProps &
  Pick<SheetFrameProps, "title" | "subtitle" | "error" | "isBusy">

type Props<Value> = FrameProps & {
  options: readonly PickerOption<Value>[]
  value?: Value | null
  /** Replaces `value` for multiple choice. `onSelect` then toggles a value. */
  values?: readonly Value[]
  onSelect: (value: Value) => void
  /** Offers to add all results of a search to `values`. Gets the unselected ones. */
  onSelectMatches?: (values: Value[]) => void
  /** The source of `options`, for its loading and failed states and paging. */
  query?: QueryState<unknown> | PagedQuery<unknown>
  /** Disables local filtering, for a server-side search. */
  onSearch?: (text: string) => void
  /** For an `onSelect` that sends a request, and closes the sheet on success. */
  staysOpen?: boolean
  /** Pinned under the title. */
  notice?: ReactNode
}

export default function PickerSheet<Value>({
  options,
  value,
  values,
  onSelect,
  onSelectMatches,
  query,
  onSearch,
  staysOpen = false,
  notice,
  onDismissed,
  ...frameProps
}: Props<Value>) {
  const { t } = useTranslation("common")
  const listRef = useRef<FlashListRef<PickerOption<Value>>>(null)
  const scrollViewRef = useRef<ScrollView>(null)
  const [searchText, setSearchText] = useState("")
  const isLong =
    onSearch !== undefined || options.length > MAX_ITEMS_WITHOUT_SEARCH
  // Replacing the list component would remount its rows and cancel a press on one.
  const isVirtualized = useFrozenValue(
    isLong,
    frameProps.isOpen && options.length > 0
  )
  const isSearchable = isLong || isVirtualized || searchText !== ""
  const visibleOptions =
    searchText && !onSearch
      ? filterByWords(options, searchText, (option) => [
          option.label,
          option.subtitle,
          option.keywords,
        ])
      : options
  const unselectedValues = visibleOptions
    .map((option) => option.value)
    .filter((optionValue) => !values?.includes(optionValue))

  function handleSearch(text: string) {
    setSearchText(text)
    onSearch?.(text)
  }

  function handleSelect(selectedValue: Value) {
    // A sheet stays on screen while it closes, after its request has succeeded.
    if (staysOpen && !frameProps.isOpen) return
    onSelect(selectedValue)
    if (!values && !staysOpen) frameProps.onClose()
  }

  function handleDismissed() {
    handleSearch("")
    onDismissed?.()
  }

  function handleEndReached() {
    if (query && "fetchNextPage" in query) fetchNextPage(query)
  }

  function renderOption(option: PickerOption<Value>) {
    return (
      <OptionRow
        label={option.label}
        subtitle={option.subtitle}
        warning={option.warning}
        leading={option.leading}
        kind={values ? "checkbox" : "radio"}
        isSelected={
          values ? values.includes(option.value) : option.value === value
        }
        onPress={() => handleSelect(option.value)}
      />
    )
  }

  const emptyView =
    query && query.data === undefined ? (
      <QueryFallback query={query} isCompact />
    ) : (
      <EmptyState
        isCompact
        illustration="search"
        title={t(
          searchText ? "states.noMatchesTitle" : "states.noOptionsTitle"
        )}
        message={searchText ? t("states.noMatchesMessage") : undefined}
      />
    )

  return (
    <SheetFrame
      scrollableRef={isVirtualized ? listRef : scrollViewRef}
      isTall={isSearchable}
      onDismissed={handleDismissed}
      headerContent={
        <>
          {notice}
          {isSearchable && (
            <>
              <SearchField
                value={searchText}
                onChangeText={handleSearch}
                placeholder={t("actions.search")}
              />
              {onSelectMatches &&
                searchText !== "" &&
                visibleOptions.length > 1 && (
                  <TextButton
                    label={t("actions.selectMatches", {
                      total: visibleOptions.length,
                    })}
                    isDisabled={unselectedValues.length === 0}
                    onPress={() => onSelectMatches(unselectedValues)}
                  />
                )}
            </>
          )}
        </>
      }
      footer={
        values && (
          <Button label={t("actions.done")} onPress={frameProps.onClose} />
        )
      }
      {...frameProps}
    >
      {isVirtualized ? (
        <FlashList
          ref={listRef}
          data={visibleOptions}
          renderItem={({ item }) => renderOption(item)}
          keyExtractor={(option) => String(option.value)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          onEndReached={handleEndReached}
          ListEmptyComponent={emptyView}
        />
      ) : (
        // FlashList needs a fixed height, but a short list determines its
        // sheet's height.
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {visibleOptions.map((option) => (
            <Fragment key={String(option.value)}>
              {renderOption(option)}
            </Fragment>
          ))}
          {visibleOptions.length === 0 && emptyView}
        </ScrollView>
      )}
    </SheetFrame>
  )
}
