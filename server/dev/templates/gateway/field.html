<div>
  <label for="{{ name }}">{{ label }}</label>
  <input
    id="{{ name }}"
    name="{{ name }}"
    value="{{ value }}"
    placeholder="{{ placeholder }}"
    autocomplete="{{ autocomplete }}"
    inputmode="numeric"
    {% if error %}aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}
  >
  {% if error %}<p class="error" id="{{ name }}-error" role="alert">{{ error }}</p>{% endif %}
</div>
