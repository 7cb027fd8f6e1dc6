from apps.common.renderers import CamelCaseRenderer


def test_renderer_converts_nested_keys_but_no_values():
    data = {"line_changes": [{"card_last4": "within_48h"}], "lines.0.unit_price": None}

    assert CamelCaseRenderer().render(data) == (
        b'{"lineChanges":[{"cardLast4":"within_48h"}],"lines.0.unitPrice":null}'
    )
