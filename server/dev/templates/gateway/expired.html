{% extends "gateway/base.html" %}

{% block content %}
<h1>This form has expired</h1>
<p>Close it and choose “Add a card” again.</p>
{% endblock %}
