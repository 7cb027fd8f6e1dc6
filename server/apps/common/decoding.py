from concurrent.futures import ThreadPoolExecutor

# One thread decodes every photo and workbook, so uploads don't add up in memory.
decoding_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="decoder")
