from concurrent.futures import ThreadPoolExecutor

# One thread decodes every photo and workbook, which bounds peak memory.
decoding_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="decoder")
